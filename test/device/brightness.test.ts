import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createBrightness } from '@/lib/device/native/brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake');

const ORIGINAL_LEVEL = 0.3;
let level;

beforeEach(() => {
  level = ORIGINAL_LEVEL;
  jest.mocked(getBrightnessAsync).mockImplementation(async () => level);
  jest.mocked(setBrightnessAsync).mockImplementation(async (value) => {
    level = value;
  });
});

it('sets full brightness', async () => {
  await createBrightness().raise();

  expect(level).toBe(1);
});

it('keeps the screen awake after a raise', async () => {
  await createBrightness().raise();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('releases the same keep-awake tag on a restore', async () => {
  const brightness = createBrightness();
  await brightness.raise();
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;

  await brightness.restore();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

it('changes nothing on a restore without a raise', async () => {
  await createBrightness().restore();

  expect(setBrightnessAsync).not.toHaveBeenCalled();
  expect(restoreSystemBrightnessAsync).not.toHaveBeenCalled();
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([1, 2])('restores the original level after %i raises', async (raiseCount) => {
    const brightness = createBrightness();
    for (let index = 0; index < raiseCount; index++) await brightness.raise();

    await brightness.restore();

    expect(level).toBe(ORIGINAL_LEVEL);
  });

  it('restores the original level when the raise is still running', async () => {
    const brightness = createBrightness();

    await Promise.all([brightness.raise(), brightness.restore()]);

    expect(level).toBe(ORIGINAL_LEVEL);
  });

  it('restores a level that the user chose between two raises', async () => {
    const brightness = createBrightness();
    await brightness.raise();
    await brightness.restore();
    level = 0.6;

    await brightness.raise();
    await brightness.restore();

    expect(level).toBe(0.6);
  });
});

describe('on Android', () => {
  it('returns control to the system instead of setting a level', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const brightness = createBrightness();
    await brightness.raise();

    await brightness.restore();

    expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
    expect(setBrightnessAsync).not.toHaveBeenCalledWith(ORIGINAL_LEVEL);
  });
});
