import * as ExpoImagePicker from 'expo-image-picker';

import type { ImagePicker, ImagePickerResult } from '../types';

const OPTIONS: ExpoImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Converts HEIC, which the server does not decode, to JPEG.
  preferredAssetRepresentationMode: ExpoImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toResult({ assets }: ExpoImagePicker.ImagePickerResult): ImagePickerResult {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const file = { uri: asset.uri, name: asset.fileName ?? 'photo.jpg', type: asset.mimeType ?? 'image/jpeg' };
  return { status: 'picked', image: { uri: asset.uri, file } };
}

export const imagePicker: ImagePicker = {
  async takePhoto(camera) {
    const permission = await ExpoImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const cameraType = ExpoImagePicker.CameraType[camera];
    return toResult(await ExpoImagePicker.launchCameraAsync({ ...OPTIONS, cameraType }));
  },
  // The system photo picker needs no permission.
  pickFromGallery: async () => toResult(await ExpoImagePicker.launchImageLibraryAsync(OPTIONS)),
};
