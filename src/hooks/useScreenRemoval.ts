import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `listener` when this component unmounts because its screen has left the stack. */
export function useScreenRemoval(listener: () => void): void {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const handleUnmount = useEffectEvent(() => {
    if (!navigation.getState()?.routes.some(route => route.key === routeKey)) {
      listener();
    }
  });
  useEffect(() => () => handleUnmount(), []);
}
