import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { compressPhoto } from '../compressPhoto';
import type { PhotoPickResult, PhotoSource, PickedPhoto } from '../types';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

// expo/fetch rejects React Native's `{ uri, name, type }` form parts.
async function openFile(uri: string): Promise<Blob> {
  return new File(uri);
}

export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'permission_denied';
  }

  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  return asset ? compressPhoto(asset, openFile) : 'cancelled';
}

/** Android may destroy the activity while the camera is open. The picker then keeps its result. */
export async function recoverPhoto(): Promise<PickedPhoto | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? compressPhoto(asset, openFile) : null;
}
