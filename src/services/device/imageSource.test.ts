import { NativeModules } from 'react-native';
import type { Callback, ImagePickerResponse } from 'react-native-image-picker';
import { filesByPath, resetFileSystem } from '../../../test/mockFileSystem';
import { imageSource } from './imageSource';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));
jest.mock('react-native-image-picker', () =>
  require('../../../test/mockNativeModule').requireWithNativeMock(
    'react-native-image-picker',
    'ImagePicker',
    ['launchCamera', 'launchImageLibrary'],
  ),
);
jest.mock('@bam.tech/react-native-image-resizer', () =>
  require('../../../test/mockNativeModule').requireWithNativeMock(
    '@bam.tech/react-native-image-resizer',
    'ImageResizer',
    ['createResizedImage'],
  ),
);

const { launchCamera, launchImageLibrary } = NativeModules.ImagePicker;
const { createResizedImage } = NativeModules.ImageResizer;

function setPickerResponse(response: ImagePickerResponse) {
  const sendResponse = (_options: object, callback: Callback) => callback(response);
  launchCamera.mockImplementation(sendResponse);
  launchImageLibrary.mockImplementation(sendResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  filesByPath.set('/tmp/picked 1.jpg', Buffer.from('photo'));
  setPickerResponse({ assets: [{ uri: 'file:///tmp/picked%201.jpg', width: 4032, height: 3024 }] });
  createResizedImage.mockResolvedValue({
    path: '/cache/resized.JPEG',
    uri: 'file:///cache/resized.JPEG',
  });
});

it('returns the URI of the resized image', async () => {
  expect(await imageSource.pickImage('library')).toBe('file:///cache/resized.JPEG');
});

it('presents the camera full screen', async () => {
  await imageSource.pickImage('camera');
  expect(launchCamera.mock.lastCall[0]).toMatchObject({ presentationStyle: 'fullScreen' });
});

it('opens the library without includeExtra, which would prompt for a permission', async () => {
  await imageSource.pickImage('library');
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ includeExtra: false });
});

it('scales down to a JPEG of at most 1600 pixels without metadata', async () => {
  await imageSource.pickImage('library');
  expect(createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/picked%201.jpg',
    1600,
    1600,
    'JPEG',
    85,
    'contain',
    true,
    0,
    null,
    false,
  );
});

it('deletes the picked copy after resizing it', async () => {
  await imageSource.pickImage('library');
  expect(filesByPath.size).toBe(0);
});

it('deletes the picked copy when resizing fails', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));
  await expect(imageSource.pickImage('library')).rejects.toThrow('Unable to load source image');
  expect(filesByPath.size).toBe(0);
});

it('returns null on cancel', async () => {
  setPickerResponse({ didCancel: true });
  expect(await imageSource.pickImage('library')).toBeNull();
});

it('rejects when the response has an errorCode', async () => {
  setPickerResponse({ errorCode: 'camera_unavailable' });
  await expect(imageSource.pickImage('camera')).rejects.toThrow(
    'image picker failed for origin camera with errorCode camera_unavailable',
  );
});
