import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, Scanner, ScannerViewProps } from '../types';

function ScannerView({ isTorchOn, onScan, onMountError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onMountError}
    />
  );
}

async function getPermission(): Promise<CameraPermission> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted) return 'granted';
  // Android reports an expired "Only this time" grant as denied, although it would prompt again.
  return canAskAgain ? 'undetermined' : 'denied';
}

export const scanner: Scanner = {
  View: ScannerView,
  getPermission,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
