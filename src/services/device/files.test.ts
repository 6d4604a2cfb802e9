import { filesByPath, resetFileSystem } from '../../../test/mockFileSystem';
import { convertPathToUri, convertUriToPath, deleteFileIfPresent } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));

beforeEach(resetFileSystem);

it('percent-encodes each segment of a path', () => {
  expect(convertPathToUri('/Sam Lee/Café #1.csv')).toBe('file:///Sam%20Lee/Caf%C3%A9%20%231.csv');
});

it('decodes a file URI into a path', () => {
  expect(convertUriToPath('file:///Sam%20Lee/Caf%C3%A9%20%231.csv')).toBe('/Sam Lee/Café #1.csv');
});

it('deletes an existing file', async () => {
  filesByPath.set('/tmp/a.jpg', Buffer.from('photo'));
  await deleteFileIfPresent('/tmp/a.jpg');
  expect(filesByPath.size).toBe(0);
});

it('resolves when the file to delete is missing', async () => {
  await expect(deleteFileIfPresent('/tmp/a.jpg')).resolves.toBeUndefined();
});
