import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RepresentativeAuthorization } from '@/lib/api/types';

function getStorageKey(userId: string): string {
  return `sentby.authorizations.${userId}`;
}

export function saveAuthorizations(
  userId: string,
  authorizations: RepresentativeAuthorization[],
): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(authorizations));
}

export async function loadSavedAuthorizations(
  userId: string,
): Promise<RepresentativeAuthorization[] | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json === null ? null : JSON.parse(json);
}
