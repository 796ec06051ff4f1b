import { Camera } from 'expo-camera';

import { scanner } from '@/lib/device/native/scanner';

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the system permission %j to %s', async (response, expected) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);

  expect(await scanner.getPermission()).toBe(expected);
});
