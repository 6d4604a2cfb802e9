import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Deferred } from '../atoms/Deferred';
import { Overlay, type CloseAndRun, type OverlayControl } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends OverlayControl, Pick<SheetPanelProps, 'title' | 'height'> {
  children: (closeAndRun: CloseAndRun) => ReactNode;
}

export function Sheet({ isOpen, onClose, title, height, children }: SheetProps) {
  return (
    <Overlay isOpen={isOpen} onClose={onClose} position="bottom">
      {closeAndRun => (
        <SheetPanel title={title} height={height} onClose={onClose}>
          {height ? (
            <Deferred>{children(closeAndRun)}</Deferred>
          ) : (
            <ScrollView bounces={false}>{children(closeAndRun)}</ScrollView>
          )}
        </SheetPanel>
      )}
    </Overlay>
  );
}
