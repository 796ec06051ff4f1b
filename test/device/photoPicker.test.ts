import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pickPhoto } from '@/lib/device/native/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const COMPRESSED_URI = 'file:///cache/ImageManipulator/compressed.jpg';

function stubLibraryPhoto(width = 3000, height = 4000) {
  const saveAsync = jest.fn(async () => ({ uri: COMPRESSED_URI }));
  const resize = jest.fn();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => ({ width, height, saveAsync }) });
  return { resize, saveAsync };
}

it('provides the compressed copy as a File, the form part that expo/fetch accepts', async () => {
  stubLibraryPhoto();

  const { file } = await pickPhoto('library');

  expect(file).toBeInstanceOf(File);
  expect(file.uri).toBe(COMPRESSED_URI);
});

it.each([
  [4000, 3000, { width: 800 }],
  [3000, 4000, { height: 800 }],
])('resizes a %i by %i photo to %j', async (width, height, expectedSize) => {
  const { resize } = stubLibraryPhoto(width, height);

  await pickPhoto('library');

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const { resize } = stubLibraryPhoto(400, 400);

  await pickPhoto('library');

  expect(resize).not.toHaveBeenCalled();
});

it('encodes the photo as a compressed JPEG', async () => {
  const { saveAsync } = stubLibraryPhoto();

  await pickPhoto('library');

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('reports a cancelled pick', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toBe('cancelled');
});

it('does not launch the camera without permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toBe('permission_denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
