import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { getMediaMimeType } from '../../utils/mediaFiles';
import type { MediaStore } from '../types';
import { convertPathToUri, convertUriToPath, deleteFileIfPresent } from './files';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

async function moveIntoMediaDirectory(sourcePath: string, fileName: string): Promise<void> {
  // The database is excluded from iCloud backups, so the files that it references are too.
  await mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  // `moveFile` overwrites on Android, but rejects on iOS.
  await deleteFileIfPresent(getMediaPath(fileName));
  await moveFile(sourcePath, getMediaPath(fileName));
}

export const mediaStore: MediaStore = {
  importFile: (sourceUri, fileName) =>
    moveIntoMediaDirectory(convertUriToPath(sourceUri), fileName),

  async writeFile(fileName, bytes) {
    // An interrupted write must not leave a partial file under the final name.
    const temporaryPath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(temporaryPath, fromByteArray(new Uint8Array(bytes)), 'base64');
    await moveIntoMediaDirectory(temporaryPath, fileName);
  },

  async getUri(fileName) {
    const path = getMediaPath(fileName);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },

  async createUploadBody(fileName) {
    const body = new FormData();
    body.append('file', {
      uri: convertPathToUri(getMediaPath(fileName)),
      name: fileName,
      type: getMediaMimeType(fileName),
    });
    return body;
  },

  deleteFile: fileName => deleteFileIfPresent(getMediaPath(fileName)),
};
