import type { Dependencies } from '@/lib/dependencies';

import { isNewInstallation, recordInstallation } from './installation';

/** Loads what the first screen needs from the phone, and makes no request. */
export async function restoreState({ device, resumeStore, session }: Dependencies): Promise<void> {
  // The iOS keychain survives uninstalling, so it can hold the session of the phone's last owner.
  if (await isNewInstallation()) await session.end();
  else await session.restore();
  await recordInstallation();

  await resumeStore.persist.rehydrate();
  const recoveredPhoto = await device.recoverPhoto();
  if (recoveredPhoto) resumeStore.setState({ recoveredPhoto });
}
