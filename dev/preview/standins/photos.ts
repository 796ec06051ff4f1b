import { launchImageLibraryAsync } from 'expo-image-picker';

import { compressPhoto } from '@/lib/device/compressPhoto';
import type { PhotoPickResult, PhotoStorage } from '@/lib/device/types';

const STORAGE_KEY = 'preview.photo';

export async function pickPhotoFile(): Promise<PhotoPickResult> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return 'cancelled';
  const uri = await compressPhoto(asset.uri);
  return { uri, file: await (await fetch(uri)).blob() };
}

async function savePhoto(url: string, signal: AbortSignal): Promise<string> {
  const saved: Record<string, string> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  if (saved[url]) return saved[url];

  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Photo download failed with status ${response.status}`);
  const dataUrl = await readAsDataUrl(await response.blob());
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ [url]: dataUrl }));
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
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
