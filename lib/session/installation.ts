import AsyncStorage from '@react-native-async-storage/async-storage';

const INSTALLATION_KEY = 'sentby.installation';

/**
 * Uninstalling erases AsyncStorage. Any key counts, because 1.0.0 recorded no installation but
 * saved its user's list of authorizations, even an empty one.
 */
export async function isNewInstallation(): Promise<boolean> {
  return (await AsyncStorage.getAllKeys()).length === 0;
}

export function recordInstallation(): Promise<void> {
  return AsyncStorage.setItem(INSTALLATION_KEY, 'true');
}

/** Deletes everything in AsyncStorage except the record of the installation. */
export async function clearUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== INSTALLATION_KEY));
}
