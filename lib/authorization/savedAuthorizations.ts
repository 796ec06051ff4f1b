import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RepresentativeAuthorization, User } from '@/lib/api/types';

import { groupAuthorizations } from './authorizationGroups';

// Android cannot read an AsyncStorage value above 2 MB, which would lose the cards too.
const MAX_SAVED_COUNT = 300;

type SavedList = {
  authorizations: RepresentativeAuthorization[];
  /** When the server returned the list. 1.0.0 did not record it. */
  savedAt: string | null;
};

/** 1.0.0 saved a bare array, and showed the profile's photo on every card. */
type LegacyList = Omit<
  RepresentativeAuthorization,
  'photo_status' | 'rep_photo_url' | 'requires_photo_review'
>[];

function getStorageKey(userId: string): string {
  return `sentby.authorizations.${userId}`;
}

function upgradeLegacyList(list: LegacyList, user: User): SavedList {
  const authorizations = list.map((authorization): RepresentativeAuthorization => {
    const photoUrl = authorization.effective_status === 'active' ? user.photo_url : null;
    return {
      ...authorization,
      photo_status: photoUrl ? 'visible' : 'none',
      rep_photo_url: photoUrl,
      requires_photo_review: photoUrl !== null,
    };
  });
  return { authorizations, savedAt: null };
}

export function saveAuthorizations(userId: string, list: SavedList): Promise<void> {
  const { active, pending, past } = groupAuthorizations(list.authorizations);
  const authorizations = [...active, ...pending, ...past].slice(0, MAX_SAVED_COUNT);
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify({ ...list, authorizations }));
}

export async function loadSavedAuthorizations(user: User): Promise<SavedList | null> {
  const json = await AsyncStorage.getItem(getStorageKey(user.id));
  if (json === null) return null;
  const list: SavedList | LegacyList = JSON.parse(json);
  return Array.isArray(list) ? upgradeLegacyList(list, user) : list;
}
