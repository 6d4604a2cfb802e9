import { useCallback, useState } from 'react';

/** Holds whether a dialog or sheet is open. Spread the result into its props. */
export function useOverlay() {
  const [isOpen, setIsOpen] = useState(false);
  const onOpen = useCallback(() => setIsOpen(true), []);
  const onClose = useCallback(() => setIsOpen(false), []);
  return { isOpen, onOpen, onClose };
}
