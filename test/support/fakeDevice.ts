import { act } from '@testing-library/react-native';

import type { CameraPermission, Device, PhotoPickResult, PhotoSource } from '@/lib/device/types';

import { buildPickedPhoto } from './factories';
import { createFakeScanner } from './fakeScanner';

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createFakeBrightness() {
  const brightness = {
    isRaised: false,
    raise: async () => {
      brightness.isRaised = true;
    },
    restore: async () => {
      brightness.isRaised = false;
    },
  };
  return brightness;
}

function createFakeNetwork(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    subscribe: (listener: (isConnected: boolean) => void) => {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected: async (value: boolean) => {
      isConnected = value;
      await act(async () => listeners.forEach((listener) => listener(value)));
    },
  };
}

export const SAVED_PHOTO_URI = 'file:///documents/profile-photo.jpg';

function createFakePhotoStorage() {
  const photoStorage = {
    savedUrl: null as string | null,
    save: async (url: string) => {
      photoStorage.savedUrl = url;
      return SAVED_PHOTO_URI;
    },
    clear: async () => {
      photoStorage.savedUrl = null;
    },
  };
  return photoStorage;
}

type FakeDeviceOptions = { cameraPermission?: CameraPermission; isConnected?: boolean };

export function createFakeDevice({
  cameraPermission = 'granted',
  isConnected = true,
}: FakeDeviceOptions = {}) {
  return {
    scanner: createFakeScanner(cameraPermission),
    secureStorage: createFakeSecureStorage(),
    brightness: createFakeBrightness(),
    network: createFakeNetwork(isConnected),
    photoStorage: createFakePhotoStorage(),
    pickPhoto: jest.fn<Promise<PhotoPickResult>, [PhotoSource]>(async () => buildPickedPhoto()),
    copyToClipboard: jest.fn(),
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    reportCrash: jest.fn(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
