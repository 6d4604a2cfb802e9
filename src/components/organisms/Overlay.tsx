import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { durationsMs, useColors } from '../../theme';
import { FontScaleLimit } from '../atoms/FontScaleLimit';
import { UNFOCUSABLE_PROPS } from '../atoms/InertView';

export const SCRIM_OPACITY = 0.62;

/** Closes the overlay, and runs `action` once it has left the screen. */
export type CloseAndRun = (action: () => void) => void;

export interface OverlayControl {
  isOpen: boolean;
  onClose: () => void;
}

interface OverlayProps extends OverlayControl {
  position: 'center' | 'bottom';
  children: (closeAndRun: CloseAndRun) => ReactNode;
}

/**
 * The modal behind dialogs and sheets. iOS cannot present another view until this one is natively
 * dismissed, which is later than `onModalHide`.
 */
function OverlayModal({
  isOpen,
  onClose,
  onClosed,
  position,
  children,
}: OverlayProps & { onClosed: () => void }) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const reducesMotion = useReducedMotion();
  const pendingAction = useRef<(() => void) | null>(null);
  const slides = position === 'bottom' && !reducesMotion;
  const durationMs = reducesMotion ? durationsMs.fade : durationsMs.sheet;

  // Reopening interrupts a close, and cancels the action that was waiting for it.
  useEffect(() => {
    if (isOpen) {
      pendingAction.current = null;
    }
  }, [isOpen]);

  function closeAndRun(action: () => void) {
    if (isOpen) {
      pendingAction.current = action;
      onClose();
    }
  }

  function finishClosing() {
    const action = pendingAction.current;
    pendingAction.current = null;
    onClosed();
    action?.();
  }

  return (
    <Modal
      isVisible={isOpen}
      onBackButtonPress={onClose}
      {...(Platform.OS === 'ios' ? { onDismiss: finishClosing } : { onModalHide: finishClosing })}
      onAccessibilityEscape={onClose}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      customBackdrop={
        <Pressable
          {...UNFOCUSABLE_PROPS}
          onPress={onClose}
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      }
      backdropOpacity={SCRIM_OPACITY}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver
      style={[styles.modal, position === 'bottom' && styles.bottom]}
    >
      {/* An overlay that a header or footer opens does not inherit that bar's limit. */}
      <FontScaleLimit maxScale={Infinity}>{children(closeAndRun)}</FontScaleLimit>
    </Modal>
  );
}

/** Mounts its modal only while it is on screen, so that a closed overlay costs nothing to render. */
export function Overlay(props: OverlayProps) {
  const [isMounted, setIsMounted] = useState(false);
  const [closeCount, setCloseCount] = useState(0);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }
  function unmountModal() {
    setIsMounted(false);
    // A dismissed iOS modal that is reopened at once would not report its next dismissal.
    setCloseCount(closeCount + 1);
  }

  return isMounted && <OverlayModal key={closeCount} {...props} onClosed={unmountModal} />;
}

const styles = StyleSheet.create({
  modal: { margin: 0, alignItems: 'center' },
  backdrop: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
});
