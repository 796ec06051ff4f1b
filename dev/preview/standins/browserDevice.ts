import type { Device, Network, SecureStorage } from '@/lib/device/types';

import { photoStorage, pickPhotoFile } from './photos';
import { createBrowserScanner } from './scanner';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const network: Network = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createBrowserDevice(cameraState: string | null): Device {
  return {
    scanner: createBrowserScanner(cameraState),
    secureStorage,
    brightness: {
      raise: async () => console.info('Preview: brightness raised'),
      restore: async () => console.info('Preview: brightness restored'),
    },
    network,
    photoStorage,
    pickPhoto: async (source) =>
      source === 'camera' && cameraState === 'denied' ? 'permission_denied' : pickPhotoFile(),
    recoverPhoto: async () => null,
    copyToClipboard: (text) => void navigator.clipboard.writeText(text),
    openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    openUrl: async (url) => window.open(url, '_blank', 'noopener'),
    reportCrash: (error) => console.error(error),
  };
}
