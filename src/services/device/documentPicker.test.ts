import { NativeModules, Platform } from 'react-native';
import { filesByPath, resetFileSystem } from '../../../test/mockFileSystem';
import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));
jest.mock('@react-native-documents/picker', () =>
  require('../../../test/mockNativeModule').requireWithNativeMock(
    '@react-native-documents/picker',
    'RNDocumentPicker',
    ['pick', 'keepLocalCopy', 'saveDocument', 'writeDocuments'],
  ),
);

const nativePicker = NativeModules.RNDocumentPicker;
const DOCUMENT_URI = 'content://com.android.providers.downloads.documents/document/7';
const CANCELLATION = Object.assign(new Error('user canceled the document picker'), {
  code: 'OPERATION_CANCELED',
});

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

describe('pickDocument', () => {
  function pickFile(bytes: Buffer) {
    nativePicker.pick.mockResolvedValue([
      { uri: DOCUMENT_URI, name: 'Ions.csv', size: bytes.length },
    ]);
    nativePicker.keepLocalCopy.mockImplementation(async () => {
      filesByPath.set('/Users/Sam Lee/Caches/1/import.txt', bytes);
      return [
        {
          status: 'success',
          sourceUri: DOCUMENT_URI,
          localUri: 'file:///Users/Sam%20Lee/Caches/1/import.txt',
        },
      ];
    });
    return documentPicker.pickDocument();
  }

  function failLocalCopy(copyError: string) {
    nativePicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: DOCUMENT_URI, copyError },
    ]);
  }

  it('returns the name and size of the file', async () => {
    expect(await pickFile(Buffer.from('a,b'))).toMatchObject({
      fileName: 'Ions.csv',
      sizeBytes: 3,
    });
  });

  it('returns defaults when the provider reports no metadata', async () => {
    nativePicker.pick.mockResolvedValue([{ uri: DOCUMENT_URI, name: null, size: null }]);
    expect(await documentPicker.pickDocument()).toMatchObject({ fileName: '', sizeBytes: 0 });
  });

  it('returns null on cancel', async () => {
    nativePicker.pick.mockRejectedValue(CANCELLATION);
    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('rethrows any other error', async () => {
    nativePicker.pick.mockRejectedValue(Object.assign(new Error(), { code: 'NULL_PRESENTER' }));
    await expect(documentPicker.pickDocument()).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
  });

  it('decodes the file as UTF-8', async () => {
    const file = await pickFile(Buffer.from('café,π'));
    expect(await file?.readText()).toBe('café,π');
  });

  it('decodes an invalid byte as U+FFFD', async () => {
    const file = await pickFile(Buffer.from('café', 'latin1'));
    expect(await file?.readText()).toBe('caf\uFFFD');
  });

  it('deletes the local copy after reading it', async () => {
    const file = await pickFile(Buffer.from('a,b'));
    await file?.readText();
    expect(filesByPath.size).toBe(0);
  });

  it('reads an empty file, which Android fails to copy, as an empty string', async () => {
    const file = await pickFile(Buffer.alloc(0));
    failLocalCopy('No data was copied to the destination file');
    expect(await file?.readText()).toBe('');
  });

  it('rejects when a file with content cannot be copied', async () => {
    const file = await pickFile(Buffer.from('a,b'));
    failLocalCopy('No space left on device');
    await expect(file?.readText()).rejects.toThrow('keepLocalCopy failed: No space left on device');
  });
});

describe.each([
  ['ios', 'writeDocuments'],
  ['android', 'saveDocument'],
] as const)('saveCsvFile on %s', (platformName, dialogMethodName) => {
  const showSaveDialog = nativePicker[dialogMethodName];
  const savedFile = { uri: DOCUMENT_URI, name: 'Café 1.csv', error: null };
  const saveFile = () => documentPicker.saveCsvFile('Café 1.csv', '\uFEFFé');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platformName);
    nativePicker.saveDocument.mockResolvedValue({ uri: DOCUMENT_URI });
    nativePicker.writeDocuments.mockResolvedValue([savedFile]);
  });

  it('returns true after saving', async () => {
    expect(await saveFile()).toBe(true);
  });

  it('passes a percent-encoded source URI to the save dialog', async () => {
    await saveFile();
    expect(showSaveDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///Users/Sam%20Lee/Caches/Caf%C3%A9%201.csv'],
      fileName: 'Café 1.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('encodes the text as UTF-8 and keeps its byte order mark', async () => {
    let savedBytes: Buffer | undefined;
    nativePicker.writeDocuments.mockImplementation(async () => {
      savedBytes = filesByPath.get('/Users/Sam Lee/Caches/Café 1.csv');
      return [savedFile];
    });
    await saveFile();
    expect(savedBytes).toEqual(Buffer.from([0xef, 0xbb, 0xbf, 0xc3, 0xa9]));
  });

  it('deletes the temporary file', async () => {
    await saveFile();
    expect(filesByPath.size).toBe(0);
  });

  it('returns false on cancel', async () => {
    showSaveDialog.mockRejectedValue(CANCELLATION);
    expect(await saveFile()).toBe(false);
  });

  it('rejects when the result has an error', async () => {
    nativePicker.writeDocuments.mockResolvedValue([
      { ...savedFile, error: 'No output stream found' },
    ]);
    await expect(saveFile()).rejects.toThrow('saveDocuments failed: No output stream found');
  });
});
