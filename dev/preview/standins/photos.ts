import { launchImageLibraryAsync } from 'expo-image-picker';

import { compressPhoto } from '@/lib/device/compressPhoto';
import type { PhotoPickResult, PhotoStorage } from '@/lib/device/types';

const STORAGE_KEY = 'preview.photos';

export async function pickPhotoFile(): Promise<PhotoPickResult> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return 'cancelled';
  return compressPhoto(asset, async (uri) => (await fetch(uri)).blob());
}

/** Maps each photo's URL to its data URL. */
function readPhotos(): Record<string, string> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

async function prunePhotos(keptUrls: string[]): Promise<void> {
  const entries = Object.entries(readPhotos()).filter(([url]) => keptUrls.includes(url));
  localStorage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
}

async function savePhoto(url: string, signal: AbortSignal): Promise<string> {
  const savedDataUrl = readPhotos()[url];
  if (savedDataUrl) return savedDataUrl;

  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Photo download failed with status ${response.status}`);
  const dataUrl = await readAsDataUrl(await response.blob());
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPhotos(), [url]: dataUrl }));
  return dataUrl;
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const photoStorage: PhotoStorage = {
  save: savePhoto,
  prune: prunePhotos,
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
