import { createContext, useContext, useDeferredValue } from 'react';
import { View, type ViewProps } from 'react-native';

export const UNFOCUSABLE_PROPS = { accessible: false, tabIndex: -1 } as const;

/** True inside an inert view, where controls must not take a hardware keyboard's focus. */
export const InertContext = createContext(false);

/** A view that stays mounted, but that screen readers and keyboards skip while `isInert`. */
export function InertView({ isInert, ...viewProps }: ViewProps & { isInert: boolean }) {
  const isParentInert = useContext(InertContext);
  // Every control inside re-renders with this value, so it follows in a background pass.
  const areControlsInert = useDeferredValue(isInert || isParentInert);
  return (
    <InertContext value={areControlsInert}>
      <View {...viewProps} testID="inert-view" aria-hidden={isInert} collapsable={false} />
    </InertContext>
  );
}
