import { Button, type ButtonProps } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { invalidateAuthorizations } from '../../../api/queryClient';
import type { Authorization } from '../../../api/types';
import { useCompany } from '../../../hooks/useCompany';
import { showErrorToast, showSuccessToast } from '../../../lib/toasts';
import { usePageDialogs } from '../pageDialogs';
import { fetchPhotoQueue } from './photoService';

interface ReviewPhotosButtonProps extends ButtonProps {
  /** The authorization that the review starts with. */
  first?: Authorization;
}

export function ReviewPhotosButton({ first, ...props }: ReviewPhotosButtonProps): ReactNode {
  const { suspension } = useCompany();
  const { openPhotoReview } = usePageDialogs();

  async function startReview(): Promise<void> {
    const queue = await fetchPhotoQueue(first);
    if (queue.length > 0) return openPhotoReview(queue);
    showSuccessToast('No photos are waiting any more');
    await invalidateAuthorizations();
  }

  const { mutate, isPending } = useMutation({ mutationFn: startReview, onError: showErrorToast });

  if (suspension) return null;
  return <Button {...props} loading={isPending} onClick={() => mutate()} />;
}
