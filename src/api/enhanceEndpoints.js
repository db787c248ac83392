import { api } from './generated/endpoints';

const UPLOAD_TIMEOUT_MS = 120000;

// The generator writes no multipart body, timeout or progress callback.
api.enhanceEndpoints({
  endpoints: {
    uploadImage: {
      query({ file, onUploadProgress }) {
        const body = new FormData();
        body.append('file', file);
        return {
          url: '/images',
          method: 'POST',
          body,
          onUploadProgress,
          timeout: UPLOAD_TIMEOUT_MS,
        };
      },
    },
  },
});
