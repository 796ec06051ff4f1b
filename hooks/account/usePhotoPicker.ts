import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import type { PhotoSource, PickedPhoto } from '@/lib/device/types';

export type PhotoPicker = {
  /** A cancelled or failed pick leaves `photo` unchanged. */
  photo: PickedPhoto | null;
  pendingSource: PhotoSource | null;
  isPermissionDenied: boolean;
  hasFailed: boolean;
  pickPhoto: (source: PhotoSource) => void;
  discardPhoto: () => void;
};

export function usePhotoPicker(): PhotoPicker {
  const { device, resumeStore } = useDependencies();
  const [photo, setPhoto] = useState(resumeStore.getState().recoveredPhoto);
  const pick = useMutation({
    mutationFn: (source: PhotoSource) => device.pickPhoto(source),
    onSuccess: (result) => {
      if (typeof result === 'object') setPhoto(result);
    },
  });

  useEffect(() => {
    resumeStore.setState({ recoveredPhoto: null });
  }, [resumeStore]);

  return {
    photo,
    pendingSource: pick.isPending ? pick.variables : null,
    isPermissionDenied: pick.data === 'permission_denied',
    hasFailed: pick.isError,
    pickPhoto: pick.mutate,
    discardPhoto: () => setPhoto(null),
  };
}
