import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` when the app enters or leaves the foreground. */
export function useAppStateChange(listener: (isActive: boolean) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      handleChange(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
