import { CachesDirectoryPath, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../types';
import { convertPathToUri, convertUriToPath, deleteFileIfPresent } from './files';

/** The library reports a cancellation as a rejection. */
function ignoreCancellation(error: unknown): [null] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [null];
  }
  throw error;
}

async function readDocumentText({ uri, size }: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.txt' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty file as a failure.
    if (size === 0) {
      return '';
    }
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  try {
    return await readFile(path, 'utf8');
  } finally {
    await deleteFileIfPresent(path);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: providers label CSV and TSV files inconsistently.
    const [file] = await pick().catch(ignoreCancellation);
    return (
      file && {
        fileName: file.name ?? '',
        sizeBytes: file.size ?? 0,
        readText: () => readDocumentText(file),
      }
    );
  },

  async saveCsvFile(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    try {
      const [savedFile] = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName,
        mimeType: 'text/csv',
        copy: true,
      }).catch(ignoreCancellation);
      if (savedFile?.error) {
        throw new Error(`saveDocuments failed: ${savedFile.error}`);
      }
      return savedFile !== null;
    } finally {
      await deleteFileIfPresent(path);
    }
  },
};
