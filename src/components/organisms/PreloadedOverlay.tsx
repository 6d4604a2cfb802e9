import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../config/limits';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { createStylesHook, durationsMs } from '../../theme';
import { Deferred } from '../atoms/Deferred';
import { InertView, UNFOCUSABLE_PROPS } from '../atoms/InertView';
import { SCRIM_OPACITY, type OverlayControl } from './Overlay';

interface PreloadedOverlayProps extends OverlayControl {
  /** `isOnScreen` changes in a background pass, and stays true while the overlay slides out. */
  children: (isOnScreen: boolean) => ReactNode;
}

/** Returns true while `isOpen`, and then for a timeout that outlasts the closing animation. */
function useIsOnScreen(isOpen: boolean): boolean {
  const [wasOpen, setWasOpen] = useState(false);
  if (isOpen && !wasOpen) {
    setWasOpen(true);
  }
  useEffect(() => {
    if (wasOpen && !isOpen) {
      const timeout = setTimeout(() => setWasOpen(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [isOpen, wasOpen]);
  return wasOpen;
}

/**
 * Slides a `SheetPanel` over its parent. Unlike `Overlay`, it mounts its content in the background
 * while it is closed, so it suits a large sheet that is opened often.
 */
export function PreloadedOverlay({ isOpen, onClose, children }: PreloadedOverlayProps) {
  const styles = useStyles();
  const reducesMotion = useReducedMotion();
  const isOnScreen = useIsOnScreen(isOpen);
  const content = children(useDeferredValue(isOnScreen));
  const progress = useTransitionProgress(isOpen, durationsMs.sheet);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() * SCRIM_OPACITY }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: reducesMotion ? progress.get() : 1,
    transform: [{ translateY: `${reducesMotion ? 0 : (1 - progress.get()) * 100}%` }],
  }));

  return (
    <InertView
      isInert={!isOpen}
      role="dialog"
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay, !isOnScreen && styles.offScreen]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Animated.View style={[styles.panelArea, panelStyle]}>
        <Pressable {...UNFOCUSABLE_PROPS} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Deferred>{content}</Deferred>
      </Animated.View>
      {/* Intercepts the second tap of a double tap, which would hit a control behind the panel. */}
      {isOnScreen && !isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </InertView>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: { overflow: 'hidden' },
  offScreen: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panelArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
}));
