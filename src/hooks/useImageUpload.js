import { useState } from 'react';
import { api, getErrorMessage } from '../api';
import { useServices } from '../services/ServicesContext';

const UPLOAD_TIMEOUT_MS = 120000;

// The generated `uploadImage` endpoint sends no multipart body and reports no progress.
const { useUploadImageFileMutation } = api.injectEndpoints({
  endpoints: build => ({
    uploadImageFile: build.mutation({
      query: ({ file, onUploadProgress }) => {
        const body = new FormData();
        body.append('file', file);
        const timeout = UPLOAD_TIMEOUT_MS;
        return {
          url: '/images',
          method: 'POST',
          body,
          onUploadProgress,
          timeout,
        };
      },
    }),
  }),
});

/** Picks and uploads one image, then calls `onUploaded(image)`. `progress` is null when idle. */
export function useImageUpload(onUploaded) {
  const { imagePicker } = useServices();
  const [uploadImageFile] = useUploadImageFileMutation();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  async function uploadFile(file) {
    setFailure(null);
    setProgress(0);
    try {
      const onUploadProgress = event => setProgress(event.progress ?? 0);
      await onUploaded(
        await uploadImageFile({ file, onUploadProgress }).unwrap(),
      );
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
