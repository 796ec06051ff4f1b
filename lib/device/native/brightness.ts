import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Brightness } from '../types';

const KEEP_AWAKE_TAG = 'card';

export function createBrightness(): Brightness {
  let originalLevel: number | null = null;
  let queue = Promise.resolve();

  async function raiseBrightness(): Promise<void> {
    originalLevel ??= await getBrightnessAsync();
    await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  }

  async function restoreBrightness(): Promise<void> {
    if (originalLevel === null) return;
    await Promise.all([
      // iOS has one level for the whole device. Android overrides it for this window only.
      Platform.OS === 'ios' ? setBrightnessAsync(originalLevel) : restoreSystemBrightnessAsync(),
      deactivateKeepAwake(KEEP_AWAKE_TAG),
    ]);
    originalLevel = null;
  }

  // Without the queue, a restore could complete before its raise and leave full brightness set.
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    queue = queue.then(change).catch((error) => console.warn('Brightness change failed', error));
    return queue;
  }

  return {
    raise: () => enqueueChange(raiseBrightness),
    restore: () => enqueueChange(restoreBrightness),
  };
}
