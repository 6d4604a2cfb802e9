import { directoryOptionsByPath, filesByPath, resetFileSystem } from '../../../test/mockFileSystem';
import { mediaStore } from './mediaStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));

// Node's FormData would convert a file descriptor to a string.
Object.assign(globalThis, {
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
});

const MEDIA_PATH = '/Users/Sam Lee/Documents/media/a.jpg';
const BYTES = new Uint8Array([255, 216, 0, 128]).buffer;

beforeEach(resetFileSystem);

it('moves a file with a percent-encoded URI into the media directory', async () => {
  filesByPath.set('/Users/Sam Lee/Caches/resized.JPEG', Buffer.from('photo'));
  await mediaStore.importFile('file:///Users/Sam%20Lee/Caches/resized.JPEG', 'a.jpg');
  expect([...filesByPath.keys()]).toEqual([MEDIA_PATH]);
});

it('writes binary data unchanged and leaves no temporary file', async () => {
  await mediaStore.writeFile('a.jpg', BYTES);
  expect([...filesByPath]).toEqual([[MEDIA_PATH, Buffer.from([255, 216, 0, 128])]]);
});

it('overwrites a file with the same name', async () => {
  await mediaStore.writeFile('a.jpg', BYTES);
  await mediaStore.writeFile('a.jpg', new Uint8Array([7]).buffer);
  expect(filesByPath.get(MEDIA_PATH)).toEqual(Buffer.from([7]));
});

it('excludes the media directory from iCloud backups', async () => {
  await mediaStore.writeFile('a.jpg', BYTES);
  expect(directoryOptionsByPath.get('/Users/Sam Lee/Documents/media')).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('returns a percent-encoded URI for a stored file', async () => {
  await mediaStore.writeFile('a.jpg', BYTES);
  expect(await mediaStore.getUri('a.jpg')).toBe('file:///Users/Sam%20Lee/Documents/media/a.jpg');
});

it('returns a null URI for a missing file', async () => {
  expect(await mediaStore.getUri('a.jpg')).toBeNull();
});

it('deletes a stored file', async () => {
  await mediaStore.writeFile('a.jpg', BYTES);
  await mediaStore.deleteFile('a.jpg');
  expect(filesByPath.size).toBe(0);
});

it('describes the upload part with a URI, a name and a MIME type', async () => {
  const body = await mediaStore.createUploadBody('a.m4a');
  expect(body.getAll('file')).toEqual([
    { uri: 'file:///Users/Sam%20Lee/Documents/media/a.m4a', name: 'a.m4a', type: 'audio/mp4' },
  ]);
});
