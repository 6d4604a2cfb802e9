import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks the size of the view that receives `onLayout`. It is zero until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a zero size, which would discard what was laid out for it.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return { ...size, onLayout };
}
