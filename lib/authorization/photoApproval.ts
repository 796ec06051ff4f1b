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
  return `Your card shows your ${rep_photo_url ? 'earlier photo' : 'initials'}.`;
}

function describeApprovers(cards: RepresentativeAuthorization[] = []): string {
  const names = pickOneCardPerCompany(cards).map((card) => card.company_name);
  const canListNames = names.length > 0 && names.length <= MAX_NAMED_COUNT;
  return canListNames ? names.join(' and ') : 'each of your companies';
}

/** Null when a new photo shows at once. `authorizations` is undefined while no list has loaded. */
export function describePhotoChange(authorizations?: RepresentativeAuthorization[]): string | null {
  const cards = authorizations?.filter((authorization) => authorization.requires_photo_review);
  if (cards?.length === 0) return null;
  return `Your new photo will need approval from ${describeApprovers(cards)}. Until then, your card stays as it is.`;
}
