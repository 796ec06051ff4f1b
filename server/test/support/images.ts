import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { Response, Test } from 'supertest';
import { environment } from './environment.ts';
import type { TestUser } from './factories.ts';
import { request, requestAs } from './requests.ts';

export function createImage(
  width: number = 64,
  height: number = 64,
  background: string = 'teal',
): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const JPEG_IMAGE = await createImage().jpeg().toBuffer();

export function uploadPhoto(user: TestUser, content: Buffer = JPEG_IMAGE): Test {
  return requestAs(user).put('/me/photo').attach('file', content, 'photo.jpg');
}

export function uploadLogo(admin: TestUser, content: Buffer = JPEG_IMAGE): Test {
  return requestAs(admin).put('/company/logo').attach('file', content, 'logo.png');
}

export function downloadMedia(url: string): Promise<Response> {
  return request().get(new URL(url).pathname);
}

export async function downloadImage(url: string): Promise<Sharp> {
  return sharp((await downloadMedia(url)).body);
}

export function hasMediaFile(url: string): boolean {
  return existsSync(new URL(url).pathname.replace('/media', environment.MEDIA_DIRECTORY));
}

export async function countMediaFiles(): Promise<number> {
  const entries = await readdir(environment.MEDIA_DIRECTORY, { recursive: true });
  return entries.filter((entry) => path.extname(entry)).length;
}
