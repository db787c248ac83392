import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ fileName, mimeType, base64 }) {
    await FileShare.open({
      url: `data:${mimeType};base64,${base64}`,
      type: mimeType,
      // On Android, the library appends the extension of `type`.
      filename:
        Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
      // The library's FileProvider serves the internal cache, but not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};

export const captureView = viewRef =>
  captureRef(viewRef, { format: 'png', result: 'base64' });
