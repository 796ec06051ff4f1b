import { Button, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type MouseEvent, type ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { hasErrorCode } from '../../../api/apiError';
import type { Authorization } from '../../../api/types';
import { DialogActions } from '../../../components/DialogActions';
import { useDialogGuard } from '../../../components/dialogContext';
import { Notice } from '../../../components/Notice';
import { formatDay } from '../../../lib/dates';
import { showErrorToast, showSuccessToast } from '../../../lib/toasts';
import { fetchAuthorization } from '../authorizationService';
import { PhotoFigure } from './PhotoFigure';
import classes from './Photos.module.css';
import { reviewPhoto, type PhotoReview } from './photoService';

const RESULT_VERBS = { approve: 'Approved', decline: 'Declined' };

interface PhotoReviewStepProps {
  initialAuthorization: Authorization;
  onNext: () => void;
}

export function PhotoReviewStep({ initialAuthorization, onNext }: PhotoReviewStepProps): ReactNode {
  const [authorization, setAuthorization] = useState(initialAuthorization);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const photosRef = useRef<HTMLDivElement>(null);
  const {
    id,
    rep_name,
    pending_photo_url: photoUrl,
    pending_photo_added_at: addedAt,
  } = authorization;

  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (review: PhotoReview) => reviewPhoto(id, review),
    onSuccess: (_result, { decision }) => {
      showSuccessToast(`${RESULT_VERBS[decision]} ${rep_name}’s new photo`);
      onNext();
    },
    onError: async (failure) => {
      if (hasErrorCode(failure, 'photo_changed', 'invalid_transition')) {
        await fetchAuthorization(id).then(setAuthorization, showErrorToast);
      }
    },
  });
  useDialogGuard({ isPending, isDirty: false });

  useEffect(() => photosRef.current?.focus({ preventScroll: true }), []);

  function submitReview(event: MouseEvent, review: PhotoReview): void {
    // The second half of a double click must not decide on the next person's photo.
    if (event.detail <= 1) mutate(review);
  }

  if (!photoUrl || !addedAt) {
    return (
      <Stack>
        <Notice role="alert">This photo is no longer waiting, so there’s nothing to decide.</Notice>
        <DialogActions>
          <Button autoFocus onClick={onNext}>
            Continue
          </Button>
        </DialogActions>
      </Stack>
    );
  }
  return (
    <Stack>
      <div
        ref={photosRef}
        role="group"
        aria-label={`Photos of ${rep_name}`}
        tabIndex={-1}
        data-autofocus
        className={classes.comparison}
      >
        <PhotoFigure
          name={rep_name}
          photoUrl={authorization.rep_photo_url}
          caption="People see now"
        />
        <PhotoFigure
          name={rep_name}
          photoUrl={photoUrl}
          caption={`New, added ${formatDay(addedAt)}`}
          onLoad={() => setLoadedUrl(photoUrl)}
        />
      </div>
      <Text c="dimmed">
        Approve only if you’re sure it’s them. Your decision covers all their authorizations, and
        we’ll email them if you decline.
      </Text>
      <DialogActions error={error}>
        <Button variant="subtle" px="md" mr="auto" disabled={isPending} onClick={onNext}>
          Skip
        </Button>
        <Button
          variant="outline"
          color="danger"
          disabled={isPending}
          loading={isPending && variables.decision === 'decline'}
          onClick={(event) => submitReview(event, { photo_url: photoUrl, decision: 'decline' })}
        >
          Decline
        </Button>
        <Button
          leftSection={<IoCheckmark />}
          disabled={isPending || loadedUrl !== photoUrl}
          loading={isPending && variables.decision === 'approve'}
          onClick={(event) => submitReview(event, { photo_url: photoUrl, decision: 'approve' })}
        >
          Approve
        </Button>
      </DialogActions>
    </Stack>
  );
}
