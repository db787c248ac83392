import { useState } from 'react';
import { getErrorMessage, useUploadImageMutation } from '../api';
import { useServices } from '../services/ServicesContext';

/** Picks and uploads one image, then calls `onUploaded(image)`. `progress` is null when idle. */
export function useImageUpload(onUploaded) {
  const { imagePicker } = useServices();
  const [uploadImage] = useUploadImageMutation();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  async function uploadFile(file) {
    setFailure(null);
    setProgress(0);
    try {
      const onUploadProgress = event => setProgress(event.progress ?? 0);
      await onUploaded(await uploadImage({ file, onUploadProgress }).unwrap());
    } catch (error) {
      const isFileRefused = [413, 422].includes(error.status);
      setFailure({
        message: getErrorMessage(error),
        file: isFileRefused ? null : file,
      });
    } finally {
      setProgress(null);
    }
  }

  async function pickImage(source) {
    try {
      const file = await imagePicker.pickImage(source);
      if (file) {
        await uploadFile(file);
      }
    } catch (error) {
      setFailure({ message: error.message });
    }
  }

  return {
    pickImage,
    progress,
    errorMessage: failure?.message,
    retryUpload: failure?.file ? () => uploadFile(failure.file) : null,
  };
}
