import { Appearance } from 'react-native';
import type { AppearanceName } from '../types';

/**
 * `useColorScheme` returns the override while one is set. After `system` removes it, a native
 * change event restores the system's scheme.
 */
export function setNativeAppearance(appearance: AppearanceName): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
