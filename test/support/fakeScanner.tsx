import { act } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import type { CameraPermission, ScannerViewProps } from '@/lib/device/types';

export function createFakeScanner(initialPermission: CameraPermission) {
  const mountedViews = new Set<ScannerViewProps>();

  function FakeScannerView(props: ScannerViewProps) {
    useLayoutEffect(() => {
      mountedViews.add(props);
      return () => void mountedViews.delete(props);
    });
    return null;
  }

  const scanner = {
    permission: initialPermission,
    /** The user's answer to the system prompt. */
    promptResult: 'granted' as CameraPermission,

    View: FakeScannerView,
    getPermission: async () => scanner.permission,
    requestPermission: jest.fn(async (): Promise<CameraPermission> => {
      scanner.permission = scanner.promptResult;
      return scanner.permission;
    }),

    isRunning: () => mountedViews.size > 0,
    isTorchOn: () => [...mountedViews].some((view) => view.isTorchOn),
    /** Delivers `callbackCount` scan callbacks with no render between them. */
    scan: (payload: string, callbackCount = 1) =>
      act(async () => {
        for (let index = 0; index < callbackCount; index++) {
          mountedViews.forEach((view) => view.onScan(payload));
        }
      }),
    failToMount: () => act(async () => mountedViews.forEach((view) => view.onMountError())),
  };
  return scanner;
}
