import { useEffect, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** An effect runs before the native view is mounted, when the view could not yet take the focus. */
const MOUNT_DELAY_MS = 100;

/** Moves the screen reader's focus to `target` when it changes or `isEnabled` becomes true. */
export function useAccessibilityFocus(
  target: RefObject<HostInstance | null>,
  isEnabled: boolean,
): void {
  const services = useServices();
  useEffect(() => {
    if (isEnabled) {
      const timeout = setTimeout(
        () => target.current && services.moveAccessibilityFocus(target.current),
        MOUNT_DELAY_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [isEnabled, services, target]);
}
