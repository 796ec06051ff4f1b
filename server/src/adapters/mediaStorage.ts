import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStorage {
  saveObject(key: string, content: Buffer): Promise<void>;
  /** Succeeds when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}

export function createDiskStorage(mediaDirectory: string): MediaStorage {
  return {
    async saveObject(key, content) {
      const filePath = path.join(mediaDirectory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },
    async deleteObject(key) {
      await rm(path.join(mediaDirectory, key), { force: true });
    },
  };
}
