import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { parseQrPayload } from '@/lib/verification/publicId';

// The camera reports no event when a code leaves its view, so a timeout detects it.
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
  const isAcceptingScansRef = useRef(false);
  const lastPublicIdRef = useRef<string | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartOutOfViewTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      lastPublicIdRef.current = null;
      setFeedback(null);
    }, OUT_OF_VIEW_TIMEOUT_MS);
  }, []);

  useFocusEffect(
    useCallback(() => {
      isAcceptingScansRef.current = true;
      if (lastPublicIdRef.current) restartOutOfViewTimer();
      return () => {
        isAcceptingScansRef.current = false;
        clearTimeout(timerRef.current);
        setFeedback(null);
      };
    }, [restartOutOfViewTimer]),
  );

  function handleScan(payload: string): void {
    if (!isAcceptingScansRef.current) return;

    const publicId = parseQrPayload(payload);
    if (publicId && publicId !== lastPublicIdRef.current) {
      isAcceptingScansRef.current = false;
      lastPublicIdRef.current = publicId;
      onPublicId(publicId);
    } else {
      setFeedback(publicId ? 'same_card' : 'invalid_code');
      restartOutOfViewTimer();
    }
  }

  function repeatLastScan(): void {
    if (lastPublicIdRef.current) onPublicId(lastPublicIdRef.current);
  }

  return { feedback, handleScan, repeatLastScan };
}
