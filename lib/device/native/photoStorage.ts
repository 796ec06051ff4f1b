import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoStorage } from '../types';

// The system may purge the cache directory, and an offline card must keep its photo.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'profile-photo');
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

// The server stores every photo as a JPEG, whose last two bytes are its end-of-image marker.
function isCompleteJpeg(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

async function downloadPhoto(url: string, signal: AbortSignal): Promise<Uint8Array> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Photo download failed with status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());

  // On Android, expo/fetch resolves an aborted or dropped download with the bytes that arrived.
  if (signal.aborted) throw new Error('Photo download was aborted');
  if (!isCompleteJpeg(bytes)) throw new Error(`Photo download ended after ${bytes.length} bytes`);
  return bytes;
}

async function savePhoto(url: string, signal: AbortSignal): Promise<string> {
  const directory = getPhotoDirectory();
  // Each upload has a new random key, so the file name identifies the content.
  const file = new File(directory, Paths.basename(url));
  if (file.exists && isCompleteJpeg(await file.bytes())) return file.uri;

  const bytes = await downloadPhoto(url, signal);
  directory.create({ idempotent: true });
  file.write(bytes);
  return file.uri;
}

async function prunePhotos(keptUrls: string[]): Promise<void> {
  const directory = getPhotoDirectory();
  if (!directory.exists) return;
  const keptNames = keptUrls.map((url) => Paths.basename(url));
  for (const file of directory.list()) {
    if (!keptNames.includes(file.name)) file.delete();
  }
}

async function clearPhotos(): Promise<void> {
  deleteDirectory(getPhotoDirectory());
  // expo-image-picker and expo-image-manipulator leave their output in these directories.
  deleteDirectory(new Directory(Paths.cache, 'ImagePicker'));
  deleteDirectory(new Directory(Paths.cache, 'ImageManipulator'));
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const photoStorage: PhotoStorage = {
  save: savePhoto,
  prune: prunePhotos,
  clear: clearPhotos,
};
