import { useState, type ReactNode } from 'react';
import type { Authorization } from '../../../api/types';
import { Dialog } from '../../../components/Dialog';
import { formatNumber } from '../../../lib/counts';
import { restoreLostFocus } from '../focus';
import { PhotoReviewStep } from './PhotoReviewStep';

interface PhotoReviewDialogProps {
  isOpen: boolean;
  /** Never refreshed, so that no photo is replaced while the admin looks at it. */
  queue: Authorization[];
  onClose: () => void;
}

export function PhotoReviewDialog({ isOpen, queue, onClose }: PhotoReviewDialogProps): ReactNode {
  const [index, setIndex] = useState(0);
  const authorization = queue[index];

  function showNextStep(): void {
    if (index + 1 < queue.length) setIndex(index + 1);
    else onClose();
  }

  function handleClosed(): void {
    setIndex(0);
    restoreLostFocus();
  }

  if (!authorization) return null;
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title={`Is this ${authorization.rep_photo_url ? 'still ' : ''}${authorization.rep_name}?`}
      subtitle={
        <>
          <bdi>{authorization.role}</bdi> · {formatNumber(index + 1)} of{' '}
          {formatNumber(queue.length)}
        </>
      }
    >
      <PhotoReviewStep
        key={authorization.id}
        initialAuthorization={authorization}
        onNext={showNextStep}
      />
    </Dialog>
  );
}
