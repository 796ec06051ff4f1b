import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { compressPhoto } from '../compressPhoto';
import type { PhotoPickResult, PhotoSource } from '../types';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'permission_denied';
  }

  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  if (!asset) return 'cancelled';

  const uri = await compressPhoto(asset.uri);
  // expo/fetch rejects React Native's `{ uri, name, type }` form parts.
  return { uri, file: new File(uri) };
}
