import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { createStylesHook, radii, sizes, useBreakpoint } from '../../theme';

interface SplitPaneProps {
  /** Null gives the question the whole area. */
  passage: ReactNode;
  children: ReactNode;
}

interface DividerProps {
  isSideBySide: boolean;
  /** How far the divider is from its default position, as a fraction of `containerLength`. */
  fractionOffset: SharedValue<number>;
  containerLength: SharedValue<number>;
}

const DIVIDER_THICKNESS = 22;
const DIVIDER_OVERLAP = (sizes.touchTarget - DIVIDER_THICKNESS) / 2;
const MAX_FRACTION_OFFSET = 0.3;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const Divider = memo(({ isSideBySide, fractionOffset, containerLength }: DividerProps) => {
  const styles = useStyles();

  function moveDivider(fractionChange: number) {
    'worklet';
    const maxOffset = isSideBySide ? MAX_FRACTION_OFFSET / 2 : MAX_FRACTION_OFFSET;
    fractionOffset.set(clamp(fractionOffset.get() + fractionChange, -maxOffset, maxOffset));
  }

  const panGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      moveDivider((isSideBySide ? event.changeX : event.changeY) / containerLength.get());
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Passage size"
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={event =>
          moveDivider(event.nativeEvent.actionName === 'increment' ? 0.1 : -0.1)
        }
        style={isSideBySide ? styles.verticalTarget : styles.horizontalTarget}
      >
        <View style={styles.divider}>
          <View style={[styles.handle, isSideBySide && styles.verticalHandle]} />
        </View>
      </View>
    </GestureDetector>
  );
});

/** A passage above its question, or beside it on a wide screen, with a draggable divider. */
export function SplitPane({ passage, children }: SplitPaneProps) {
  const styles = useStyles();
  const { isMedium, isSideBySide } = useBreakpoint();
  const defaultFraction = isMedium ? 0.56 : 0.46;
  const fractionOffset = useSharedValue(0);
  const containerLength = useSharedValue(1);
  const passageStyle = useAnimatedStyle(() => ({
    flexBasis: `${(defaultFraction + fractionOffset.get()) * 100}%`,
  }));

  return (
    <View
      style={[styles.pane, isSideBySide && styles.row]}
      onLayout={({ nativeEvent: { layout } }) =>
        containerLength.set(isSideBySide ? layout.width : layout.height)
      }
    >
      {passage && (
        <>
          <Animated.View style={passageStyle}>{passage}</Animated.View>
          <Divider
            isSideBySide={isSideBySide}
            fractionOffset={fractionOffset}
            containerLength={containerLength}
          />
        </>
      )}
      <View style={styles.pane}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  pane: { flex: 1 },
  row: { flexDirection: 'row' },
  horizontalTarget: {
    zIndex: 1,
    height: sizes.touchTarget,
    marginVertical: -DIVIDER_OVERLAP,
    paddingVertical: DIVIDER_OVERLAP,
  },
  verticalTarget: {
    zIndex: 1,
    width: sizes.touchTarget,
    marginHorizontal: -DIVIDER_OVERLAP,
    paddingHorizontal: DIVIDER_OVERLAP,
  },
  divider: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  handle: { width: 44, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  verticalHandle: { width: 5, height: 44 },
}));
