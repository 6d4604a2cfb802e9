import { useDeferredValue, type ReactNode } from 'react';

/** Renders its children in a background pass, so that what surrounds them is painted first. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
