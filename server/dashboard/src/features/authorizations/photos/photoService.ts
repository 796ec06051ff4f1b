import { api } from '../../../api/client';
import { getData } from '../../../api/request';
import type { Authorization } from '../../../api/types';
import { applyChange } from '../authorizationService';

const MAX_PAGE_SIZE = 100;

export interface PhotoReview {
  photo_url: string;
  decision: 'approve' | 'decline';
}

async function fetchPendingReviews(cursor?: string): Promise<Authorization[]> {
  const query = { filter: 'photo_pending_review', limit: MAX_PAGE_SIZE, cursor } as const;
  const { items, next_cursor } = await getData(
    api.GET('/company/authorizations', { params: { query } }),
  );
  return next_cursor ? [...items, ...(await fetchPendingReviews(next_cursor))] : items;
}

/** One authorization for each person, since one decision covers all of theirs. `first` leads. */
export async function fetchPhotoQueue(first?: Authorization): Promise<Authorization[]> {
  const authorizations = await fetchPendingReviews();
  const leading = authorizations.filter(({ id }) => id === first?.id);
  const queueByEmail = new Map<string, Authorization>();
  for (const authorization of [...leading, ...authorizations]) {
    if (!queueByEmail.has(authorization.rep_email)) {
      queueByEmail.set(authorization.rep_email, authorization);
    }
  }
  return [...queueByEmail.values()];
}

/** Rejects with `photo_changed` unless `photo_url` is still the visible or the pending photo. */
export function reviewPhoto(id: string, body: PhotoReview): Promise<unknown> {
  return applyChange(
    api.POST('/company/authorizations/{id}/photo-review', {
      params: { path: { id } },
      body,
    }),
  );
}
