import { NativeModules } from 'react-native';
import { tokenStore } from './tokenStore';

jest.mock('react-native-encrypted-storage', () =>
  require('../../../test/mockNativeModule').requireWithNativeMock(
    'react-native-encrypted-storage',
    'RNEncryptedStorage',
    ['getItem', 'setItem', 'removeItem'],
  ),
);

const nativeStorage = NativeModules.RNEncryptedStorage;

beforeEach(() => {
  jest.resetAllMocks();
});

it('stores a value under its key', async () => {
  await tokenStore.setItem('token', 'abc');
  expect(nativeStorage.setItem).toHaveBeenCalledWith('token', 'abc');
});

it('returns a stored value', async () => {
  nativeStorage.getItem.mockResolvedValue('abc');
  expect(await tokenStore.getItem('token')).toBe('abc');
});

it.each([
  ['iOS', undefined],
  ['Android', null],
])('returns null for a missing key, which %s resolves as %s', async (_platformName, value) => {
  nativeStorage.getItem.mockResolvedValue(value);
  expect(await tokenStore.getItem('token')).toBeNull();
});

it('removes a stored key', async () => {
  nativeStorage.getItem.mockResolvedValue('abc');
  await tokenStore.removeItem('token');
  expect(nativeStorage.removeItem).toHaveBeenCalledWith('token');
});

it('resolves the removal of a missing key, which iOS would reject', async () => {
  nativeStorage.getItem.mockResolvedValue(undefined);
  nativeStorage.removeItem.mockRejectedValue(new Error('RNEncryptedStorageError'));
  await expect(tokenStore.removeItem('token')).resolves.toBeUndefined();
});
