import { NativeModules } from 'react-native';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () =>
  require('../../../test/mockNativeModule').requireWithNativeMock(
    'react-native-haptic-feedback',
    'RNHapticFeedback',
    ['trigger'],
  ),
);

it.each([
  ['selection', 'selection'],
  ['light', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
] as const)('triggers %s as %s, subject to the system settings', (type, nativeType) => {
  haptics.triggerHaptic(type);
  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(nativeType, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
