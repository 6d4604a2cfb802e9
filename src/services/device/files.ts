import { exists, unlink } from '@dr.pogodin/react-native-fs';

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** `unlink` rejects for a missing file. */
export async function deleteFileIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
