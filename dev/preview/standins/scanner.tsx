import jsQR from 'jsqr';
import { useEffect, type CSSProperties, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraPermission, Scanner, ScannerViewProps } from '@/lib/device/types';

/** `cameraState` is the URL's `camera` parameter: granted, undetermined, denied or error. */
export function createBrowserScanner(cameraState: string | null): Scanner {
  let permission: CameraPermission =
    cameraState === 'undetermined' || cameraState === 'denied' ? cameraState : 'granted';

  return {
    View: cameraState === 'error' ? FailingScannerView : ImageScannerView,
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
  };
}

function FailingScannerView({ onMountError }: ScannerViewProps): null {
  useEffect(() => {
    onMountError();
  }, [onMountError]);
  return null;
}

function ImageScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      void scanImage(event.dataTransfer?.files[0], onScan);
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  }, [onScan]);

  // The portal lifts the button above the overlay that the screen draws on the viewfinder.
  const fileButton = createPortal(
    <label className="preview-control" style={{ ...buttonStyle, top: insets.top + 14 }}>
      Choose QR image
      <input
        type="file"
        accept="image/*"
        hidden
        onChange={({ target }) => {
          void scanImage(target.files?.[0], onScan);
          target.value = '';
        }}
      />
    </label>,
    document.body,
  );

  const background = `radial-gradient(${isTorchOn ? '#A9B0C6' : '#565E7A'}, #11162E 75%)`;
  return <div style={{ position: 'absolute', inset: 0, background }}>{fileButton}</div>;
}

async function scanImage(file: File | undefined, onScan: (payload: string) => void): Promise<void> {
  if (!file) return;
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(bitmap, 0, 0);
  const code = jsQR(context.getImageData(0, 0, width, height).data, width, height);
  if (code) onScan(code.data);
}

const buttonStyle: CSSProperties = {
  position: 'fixed',
  right: 16,
  padding: '7px 12px',
  border: '1px dashed #8A93A6',
  borderRadius: 16,
  background: '#151D4F',
  color: '#FFFFFF',
  font: '12px Poppins_500Medium, sans-serif',
  cursor: 'pointer',
};
