import { useDebouncedCallback } from '@mantine/hooks';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchReview, reviewFile } from './importService';
import type { Review, ReviewRequest } from './types';

// The server limits one user's concurrent imports, and a scope sends them one at a time.
const MUTATION_OPTIONS = { scope: { id: 'importReview' }, gcTime: 0 };
// Each update uploads the file again, so keystrokes and quick choices share one.
const UPDATE_DELAY_MS = 400;

export interface ReviewState {
  /** The latest result. It stays while a change is being checked, and after a change fails. */
  review: Review;
  /** The latest choices, which the controls show. */
  request: ReviewRequest;
  isUpdating: boolean;
  updateError: Error | null;
  /** Without `changes`, compares the same file with today's authorizations again. */
  updateReview: (changes?: Partial<ReviewRequest>) => void;
  retryUpdate: () => void;
}

interface ReviewControls {
  opening: UseMutationResult<Review, Error, File>;
  state: ReviewState | null;
  openFile: (file: File) => void;
  closeFile: () => void;
}

export function useReview(): ReviewControls {
  const [review, setReview] = useState<Review | null>(null);
  // `update.isPending` changes a task later, which would let a click issue the outdated review.
  const [pendingRequest, setPendingRequest] = useState<ReviewRequest | null>(null);
  const opening = useMutation({ ...MUTATION_OPTIONS, mutationFn: reviewFile });
  const update = useMutation({ ...MUTATION_OPTIONS, mutationFn: fetchReview });
  // A callback of `mutate` runs only for the latest call, so an outdated response is dropped.
  const callbacks = { onSuccess: (result: Review) => setReview(result) };
  const sendUpdate = useDebouncedCallback((request: ReviewRequest) => {
    update.mutate(request, {
      ...callbacks,
      onSettled: () => setPendingRequest((latest) => (latest === request ? null : latest)),
    });
  }, UPDATE_DELAY_MS);

  function scheduleUpdate(request: ReviewRequest): void {
    setPendingRequest(request);
    sendUpdate(request);
  }

  function getState(currentReview: Review): ReviewState {
    const request = pendingRequest ?? currentReview;
    return {
      review: currentReview,
      request,
      isUpdating: pendingRequest !== null,
      updateError: pendingRequest ? null : update.error,
      updateReview: (changes) => scheduleUpdate({ ...request, ...changes }),
      retryUpdate: () => scheduleUpdate(update.variables ?? request),
    };
  }

  function closeFile(): void {
    sendUpdate.cancel();
    setPendingRequest(null);
    opening.reset();
    update.reset();
    setReview(null);
  }

  return {
    opening,
    state: review && getState(review),
    openFile: (file) => opening.mutate(file, callbacks),
    closeFile,
  };
}
