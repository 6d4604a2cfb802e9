import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { createStylesHook, durationsMs } from '../../theme';
import { Deferred } from '../atoms/Deferred';
import { InertView, UNFOCUSABLE_PROPS } from '../atoms/InertView';
import { SCRIM_OPACITY, type OverlayControl } from './Overlay';

/**
 * Slides a `SheetPanel` over its parent. Unlike `Overlay`, it mounts its content in the background
 * while it is closed, so it suits a large sheet that is opened often.
 */
export function PreloadedOverlay({
  isOpen,
  onClose,
  children,
}: OverlayControl & { children: ReactNode }) {
  const styles = useStyles();
  const reducesMotion = useReducedMotion();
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
      style={[StyleSheet.absoluteFill, styles.overlay, !isOpen && styles.closed]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Animated.View style={[styles.panelArea, panelStyle]}>
        <Pressable {...UNFOCUSABLE_PROPS} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Deferred>{children}</Deferred>
      </Animated.View>
    </InertView>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: { overflow: 'hidden' },
  closed: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panelArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
}));
