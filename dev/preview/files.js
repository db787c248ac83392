import { toPng } from 'html-to-image';

export const imagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files[0]);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

/** In place of the share sheet, text goes to the clipboard and a file is downloaded. */
export const sharing = {
  shareText: message => navigator.clipboard.writeText(message),
  async shareFile({ fileName, mimeType, base64 }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64}`;
    link.download = fileName;
    link.click();
  },
};

export async function captureView(viewRef) {
  const dataUrl = await toPng(viewRef.current);
  return dataUrl.split(',')[1];
}
