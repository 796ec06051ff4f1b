import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { parseQrPayload } from '@/lib/publicId';

// The camera reports no event when a code leaves its view, so a pause in the scans stands for one.
const OUT_OF_VIEW_TIMEOUT_MS = 3000;

export type ScanFeedback = 'invalid_code' | 'same_card';

export type ScanHandler = {
  feedback: ScanFeedback | null;
  handleScan: (payload: string) => void;
  repeatLastScan: () => void;
};

/** Reduces the camera's repeated callbacks to one `onPublicId` call for each card shown to it. */
export function useScanHandler(onPublicId: (publicId: string) => void): ScanHandler {
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const isAcceptingScans = useRef(false);
  const lastPublicId = useRef<string | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartOutOfViewTimer = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      lastPublicId.current = null;
      setFeedback(null);
    }, OUT_OF_VIEW_TIMEOUT_MS);
  }, []);

  useFocusEffect(
    useCallback(() => {
      isAcceptingScans.current = true;
      if (lastPublicId.current) restartOutOfViewTimer();
      return () => {
        isAcceptingScans.current = false;
        clearTimeout(timer.current);
        setFeedback(null);
      };
    }, [restartOutOfViewTimer]),
  );

  function handleScan(payload: string): void {
    if (!isAcceptingScans.current) return;

    const publicId = parseQrPayload(payload);
    if (publicId && publicId !== lastPublicId.current) {
      isAcceptingScans.current = false;
      lastPublicId.current = publicId;
      onPublicId(publicId);
    } else {
      setFeedback(publicId ? 'same_card' : 'invalid_code');
      restartOutOfViewTimer();
    }
  }

  function repeatLastScan(): void {
    if (lastPublicId.current) onPublicId(lastPublicId.current);
  }

  return { feedback, handleScan, repeatLastScan };
}
