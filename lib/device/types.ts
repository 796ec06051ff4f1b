import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export type ScannerViewProps = {
  isTorchOn: boolean;
  /** Fires repeatedly while a QR code is in view. */
  onScan: (payload: string) => void;
  onMountError: () => void;
};

export type Scanner = {
  /** Fills its parent. The camera runs for as long as the view is mounted. */
  View: ComponentType<ScannerViewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
};

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Calls take effect in order and never reject, so callers need not await them. */
export type Brightness = {
  /** Sets full brightness and keeps the screen awake. */
  raise(): Promise<void>;
  restore(): Promise<void>;
};

export type Network = {
  /** Reports the current state and then each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
};

export type PhotoSource = 'camera' | 'library';

export type PickedPhoto = {
  uri: string;
  /** The value of the upload's multipart field. */
  file: Blob;
};

export type PhotoPickResult = PickedPhoto | 'cancelled' | 'permission_denied';

/** Stores the signed-in user's own photos: the profile's, and the one on each card. */
export type PhotoStorage = {
  /** Downloads `url` unless it is already saved, and resolves to the URI of the local copy. */
  save(url: string, signal: AbortSignal): Promise<string>;
  /** Deletes the saved photos whose URL is not in `keptUrls`. */
  prune(keptUrls: string[]): Promise<void>;
  /** Deletes the saved photos and every other image that the app has cached. */
  clear(): Promise<void>;
};

export type Device = {
  scanner: Scanner;
  secureStorage: SecureStorage;
  brightness: Brightness;
  network: Network;
  photoStorage: PhotoStorage;
  /** A picked photo is already resized and compressed for upload. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The photo of a `pickPhoto` call that a restart interrupted. It is returned only once. */
  recoverPhoto(): Promise<PickedPhoto | null>;
  copyToClipboard(text: string): void;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<unknown>;
  reportCrash(error: unknown): void;
};
