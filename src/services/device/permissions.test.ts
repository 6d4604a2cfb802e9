import { NativeModules } from 'react-native';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('../../../test/mockNativeModule').requireWithNativeMock(
    'react-native-permissions',
    'RNPermissions',
    ['check', 'request', 'openSettings'],
  ),
);

const nativePermissions = NativeModules.RNPermissions;

describe.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('with the status %s', (status, isGranted) => {
  it(`requestAccess returns ${isGranted}`, async () => {
    nativePermissions.request.mockResolvedValue(status);
    expect(await permissions.requestAccess('camera')).toBe(isGranted);
  });

  it(`hasAccess returns ${isGranted}`, async () => {
    nativePermissions.check.mockResolvedValue(status);
    expect(await permissions.hasAccess('camera')).toBe(isGranted);
  });
});

it.each([
  ['camera', 'ios.permission.CAMERA'],
  ['microphone', 'ios.permission.MICROPHONE'],
] as const)('requests the %s as %s on iOS', async (name, nativeName) => {
  await permissions.requestAccess(name);
  expect(nativePermissions.request).toHaveBeenLastCalledWith(nativeName);
});

it('opens the settings page of the application', async () => {
  await permissions.openSettings();
  expect(nativePermissions.openSettings).toHaveBeenCalledWith('application');
});
