import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../types';

/** The native module has one flag, which all locks share. */
const activeLocks = new Set<symbol>();

export const keepAwake: KeepAwake = {
  acquireWakeLock() {
    const lock = Symbol('wakeLock');
    activeLocks.add(lock);
    activateKeepAwake();
    return () => {
      activeLocks.delete(lock);
      if (activeLocks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
