import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDashboardRouter } from '../../src/http/dashboard.ts';
import { request, startInstance } from '../support/index.ts';

async function fetchFromDashboardBuild(url) {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'sentby-dashboard-'));
  onTestFinished(() => rm(buildDirectory, { recursive: true }));
  await mkdir(path.join(buildDirectory, 'assets'));
  await writeFile(path.join(buildDirectory, 'assets/index-1a2b.js'), '');
  await writeFile(path.join(buildDirectory, 'index.html'), '<meta nonce="__CSP_NONCE__">');
  const instance = await startInstance({}, { dashboard: createDashboardRouter(buildDirectory) });
  return request({ instance }).get(url);
}

describe('the served dashboard', () => {
  it('answers a deep link with index.html, uncached', async () => {
    const response = await fetchFromDashboardBuild('/dashboard/authorizations/42');

    expect(response.type).toBe('text/html');
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('has a Content-Security-Policy without unsafe sources or framing', async () => {
    const { headers } = await fetchFromDashboardBuild('/dashboard/');

    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
    expect(headers['content-security-policy']).not.toContain('unsafe');
  });

  it("writes the policy's nonce into the page", async () => {
    const { headers, text } = await fetchFromDashboardBuild('/dashboard/');

    const [, nonce] = headers['content-security-policy'].match(/'nonce-(.+?)'/);
    expect(text).toBe(`<meta nonce="${nonce}">`);
  });

  it('lets clients cache an asset', async () => {
    const response = await fetchFromDashboardBuild('/dashboard/assets/index-1a2b.js');

    expect(response.headers['cache-control']).toContain('immutable');
  });

  it('answers 404 for an asset of an earlier build', async () => {
    const response = await fetchFromDashboardBuild('/dashboard/assets/index-0000.js');

    expect(response.status).toBe(404);
  });
});
