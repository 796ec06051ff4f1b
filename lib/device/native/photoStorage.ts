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

async function savePhoto(url: string, signal: AbortSignal): Promise<string> {
  const directory = getPhotoDirectory();
  // Each upload has a new random key, so the file name identifies the content.
  const file = new File(directory, Paths.basename(url));
  if (file.exists) return file.uri;

  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Photo download failed with status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());

  deleteDirectory(directory);
  directory.create();
  file.write(bytes);
  return file.uri;
}

async function clearPhotos(): Promise<void> {
  deleteDirectory(getPhotoDirectory());
  // expo-image-picker and expo-image-manipulator leave their output in these directories.
  deleteDirectory(new Directory(Paths.cache, 'ImagePicker'));
  deleteDirectory(new Directory(Paths.cache, 'ImageManipulator'));
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const photoStorage: PhotoStorage = { save: savePhoto, clear: clearPhotos };
