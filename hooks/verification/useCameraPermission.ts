import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsForeground } from '@/hooks/common/useIsForeground';
import type { CameraPermission } from '@/lib/device/types';

type CameraPermissionState = {
  /** Null until the permission query resolves. */
  permission: CameraPermission | null;
  requestPermission: () => Promise<void>;
};

/** Reads the permission again on each return to the app, since Settings may have changed it. */
export function useCameraPermission(): CameraPermissionState {
  const { scanner } = useDependencies().device;
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    if (!isForeground) return;
    void scanner.getPermission().then((current) =>
      // Android allows a second prompt after a refusal, but the user has just answered.
      setPermission((previous) =>
        previous === 'denied' && current === 'undetermined' ? previous : current,
      ),
    );
  }, [isForeground, scanner]);

  async function requestPermission(): Promise<void> {
    setPermission(await scanner.requestPermission());
  }

  return { permission, requestPermission };
}
