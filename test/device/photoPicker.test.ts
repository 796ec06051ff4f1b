import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pickPhoto, recoverPhoto } from '@/lib/device/native/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const COMPRESSED_URI = 'file:///cache/ImageManipulator/compressed.jpg';

function stubLibraryPhoto(width = 3000, height = 4000, mimeType = 'image/heic') {
  const saveAsync = jest.fn(async () => ({ uri: COMPRESSED_URI }));
  const resize = jest.fn();
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///photo', mimeType }] });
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

it('keeps a PNG as a PNG, whose transparent pixels would turn black in a JPEG', async () => {
  const { saveAsync } = stubLibraryPhoto(400, 400, 'image/png');

  await pickPhoto('library');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

it('shrinks a PNG until it fits the upload limit', async () => {
  const { resize, saveAsync } = stubLibraryPhoto(2000, 2000, 'image/png');
  const oversizedFile = new File(Paths.cache, 'oversized.png');
  oversizedFile.write(new Uint8Array(1024 * 1024 + 1));
  saveAsync.mockResolvedValueOnce({ uri: oversizedFile.uri });

  const { uri } = await pickPhoto('library');

  expect(resize.mock.calls).toEqual([[{ width: 800 }], [{ width: 600 }]]);
  expect(uri).toBe(COMPRESSED_URI);
});

it('recovers the compressed photo of an interrupted pick', async () => {
  stubLibraryPhoto();
  jest.mocked(getPendingResultAsync).mockResolvedValue({ assets: [{ uri: 'file:///photo' }] });

  expect(await recoverPhoto()).toMatchObject({ uri: COMPRESSED_URI });
});

it.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'Failed' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await recoverPhoto()).toBeNull();
  },
);

it('reports a cancelled pick', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toBe('cancelled');
});

it('does not launch the camera without permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toBe('permission_denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
