import { useEffect, useEffectEvent } from 'react';

export function FakeModal({ visible, onDismiss, children }) {
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) {
      handleDismiss();
    }
  }, [visible]);
  return visible ? children : null;
}
