import { del, get, set } from 'idb-keyval';
import type { KeyValueStore, MediaStore } from '../../src/services/types';
import { getMediaMimeType } from '../../src/utils/mediaFiles';

export function createLocalStorageStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

export function createBrowserMediaStore(): MediaStore {
  const objectUrls = new Map<string, string>();
  const getKey = (fileName: string) => `media/${fileName}`;
  const writeFile = (fileName: string, bytes: ArrayBuffer) =>
    set(getKey(fileName), new Blob([bytes], { type: getMediaMimeType(fileName) }));

  return {
    writeFile,
    importFile: async (sourceUri, fileName) =>
      writeFile(fileName, await (await fetch(sourceUri)).arrayBuffer()),
    deleteFile: fileName => del(getKey(fileName)),

    async getUri(fileName) {
      const blob = await get<Blob>(getKey(fileName));
      if (!blob) {
        return null;
      }
      const url = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, url);
      return url;
    },

    async createUploadBody(fileName) {
      const body = new FormData();
      body.append('file', (await get<Blob>(getKey(fileName))) as Blob, fileName);
      return body;
    },
  };
}
