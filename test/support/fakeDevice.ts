import { act } from '@testing-library/react-native';

import type {
  CameraPermission,
  Device,
  PhotoPickResult,
  PhotoSource,
  PickedPhoto,
} from '@/lib/device/types';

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

export function getSavedPhotoUri(url: string) {
  return `file:///documents${new URL(url).pathname}`;
}

function createFakePhotoStorage() {
  const savedUrls = new Set<string>();
  return {
    savedUrls,
    save: async (url: string) => {
      savedUrls.add(url);
      return getSavedPhotoUri(url);
    },
    prune: async (keptUrls: string[]) => {
      for (const url of savedUrls) if (!keptUrls.includes(url)) savedUrls.delete(url);
    },
    clear: async () => savedUrls.clear(),
  };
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
    recoverPhoto: jest.fn<Promise<PickedPhoto | null>, []>(async () => null),
    copyToClipboard: jest.fn(),
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    reportCrash: jest.fn(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
