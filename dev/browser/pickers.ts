import { MAX_IMAGE_EDGE_PX } from '../../src/config/limits';
import type { DocumentPicker, ImageSource } from '../../src/services/types';

function chooseFile(attributes: Record<string, string> = {}): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserImageSource: ImageSource = {
  async pickImage(origin) {
    const file = await chooseFile({
      accept: 'image/*',
      ...(origin === 'camera' && { capture: 'environment' }),
    });
    if (!file) {
      return null;
    }
    // Decoding applies the EXIF orientation, and encoding the canvas drops all metadata.
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }));
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile();
    return file && { fileName: file.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async saveCsvFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return true;
  },
};
