import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const NATIVE_HAPTIC_TYPES = {
  selection: 'selection',
  light: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  triggerHaptic: type => trigger(NATIVE_HAPTIC_TYPES[type]),
};
