import type { RepresentativeAuthorization } from '@/lib/api/types';

const MAX_NAMED_COUNT = 2;

/** An active authorization whose company does not show the user's current photo. */
export type UnapprovedCard = RepresentativeAuthorization & {
  photo_status: 'pending_review' | 'declined';
};

export function hasUnapprovedPhoto(
  authorization: RepresentativeAuthorization,
): authorization is UnapprovedCard {
  const { effective_status: status, photo_status: photoStatus } = authorization;
  return status === 'active' && (photoStatus === 'pending_review' || photoStatus === 'declined');
}

/** A company approves a photo once, for all of the user's roles. */
export function pickOneCardPerCompany<Card extends RepresentativeAuthorization>(
  cards: Card[],
): Card[] {
  const cardsByCompany = new Map(
    cards.map((card) => [`${card.company_name} ${card.company_website}`, card]),
  );
  return [...cardsByCompany.values()];
}

export function describeShownPhoto({ rep_photo_url }: RepresentativeAuthorization): string {
  return `People who check this card see your ${rep_photo_url ? 'earlier photo' : 'initials'}.`;
}

/** Says what saving a new photo leads to. Null when no company has to approve it. */
export function describePhotoChange(authorizations?: RepresentativeAuthorization[]): string | null {
  const reviewedCards = authorizations?.filter(
    (item) => item.effective_status === 'active' && item.requires_photo_review,
  );
  if (reviewedCards?.length === 0) return null;

  const names = pickOneCardPerCompany(reviewedCards ?? []).map((card) => card.company_name);
  const approvers =
    (names.length <= MAX_NAMED_COUNT && names.join(' and ')) || 'each of your companies';
  return `Your new photo will need approval from ${approvers}. Until then, your card stays as it is.`;
}
