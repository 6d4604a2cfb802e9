export type MediaExtension = 'jpg' | 'm4a';

export function getMediaMimeType(fileName: string): string {
  return fileName.endsWith('.jpg') ? 'image/jpeg' : 'audio/mp4';
}
