// Exports the iOS and Android bundles, and fails if one is too large or contains development code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

type ExportedFiles = { bundle: string; assets: { path: string }[] };
type Metadata = { fileMetadata: Record<'ios' | 'android', ExportedFiles> };

const OUTPUT_DIRECTORY = '.output/bundles';
const MAX_BUNDLE_MB = 6.5;
const MAX_ASSETS_MB = 2;
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|server|test)\//;

function exportBundles(): [platform: string, files: ExportedFiles][] {
  // As in a release build, source maps move the debug information out of the bytecode.
  const flags = ['--source-maps'];
  // React Native ships no Hermes compiler for Linux on Arm, so the JavaScript is measured there.
  if (process.platform === 'linux' && process.arch !== 'x64') flags.push('--no-bytecode');
  execSync(`expo export --output-dir ${OUTPUT_DIRECTORY} ${flags.join(' ')}`, {
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://sentby.example',
    },
    stdio: 'inherit',
  });
  const { ios, android } = readExportedJson<Metadata>('metadata.json').fileMetadata;
  return Object.entries({ iOS: ios, Android: android });
}

function readExportedJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function getSizeInMb(filePaths: string[]): number {
  const sizes = [...new Set(filePaths)].map(
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / 1_000_000;
}

function checkSize(platform: string, { bundle, assets }: ExportedFiles): void {
  const bundleMb = getSizeInMb([bundle]);
  const assetsMb = getSizeInMb(assets.map((asset) => asset.path));
  console.log(`${platform}: bundle ${bundleMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`);
  assert(bundleMb <= MAX_BUNDLE_MB, `The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`);
  assert(assetsMb <= MAX_ASSETS_MB, `The ${platform} assets exceed ${MAX_ASSETS_MB} MB`);
}

function checkSources(platform: string, { bundle }: ExportedFiles): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/index.tsx'), 'Expected source paths relative to the project root');
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert(developmentSources.length === 0, `The ${platform} bundle contains ${developmentSources}`);
}

for (const [platform, files] of exportBundles()) {
  checkSize(platform, files);
  checkSources(platform, files);
}
