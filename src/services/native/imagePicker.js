import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// Downscaling on the device keeps the upload short on a mobile network.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

function describeError(errorCode, source) {
  if (errorCode === 'camera_unavailable') {
    return 'This device has no camera. Choose a photo instead.';
  }
  if (errorCode === 'permission') {
    const resource = source === 'camera' ? 'camera' : 'photos';
    return `Allow Kickslot to use your ${resource} in your phone's settings.`;
  }
  return "We couldn't open that photo. Try another one.";
}

export const imagePicker = {
  async pickImage(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(describeError(errorCode, source));
    }
    // Android refuses a file part without a type. The server detects the format by content.
    return {
      uri: asset.uri,
      name: asset.fileName ?? 'photo.jpg',
      type: asset.type ?? 'image/jpeg',
    };
  },
};
