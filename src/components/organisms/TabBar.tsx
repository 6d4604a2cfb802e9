import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, durationsMs, radii, sizes, spacing, useBreakpoint } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { FontScaleLimit } from '../atoms/FontScaleLimit';
import { Icon } from '../atoms/Icon';
import type { IconName } from '../atoms/icons';
import { Touchable } from '../atoms/Touchable';

interface TabItem {
  label: string;
  icon: IconName;
  isActive: boolean;
}

interface TabBarProps {
  tabs: TabItem[];
  onSelect: (label: string) => void;
}

const ACTIVE_TAB_FLEX = 2.7;
const TAB_TIMING = { duration: durationsMs.tab };

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Returns the bottom padding that keeps content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.md;
}

const Tab = memo(({ label, icon, isActive, onSelect }: TabItem & Pick<TabBarProps, 'onSelect'>) => {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(isActive ? ACTIVE_TAB_FLEX : 1, TAB_TIMING),
  }));
  return (
    <Animated.View style={[styles.slot, widthStyle]}>
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={() => onSelect(label)}
        style={[styles.tab, isActive && styles.activeTab]}
      >
        <Icon name={icon} size={22} color={isActive ? 'onAccent' : 'onBrandSecondary'} />
        {isActive && (
          <AppText font="bold" color="onAccent" numberOfLines={1}>
            {label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
});

export function TabBar({ tabs, onSelect }: TabBarProps) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const { isNarrow } = useBreakpoint();
  return (
    <View style={[styles.container, { bottom }]}>
      <Row role="tablist" gap={isNarrow ? 'xs' : 'sm'} style={styles.bar}>
        <FontScaleLimit maxScale={1.2}>
          {tabs.map(tab => (
            <Tab key={tab.label} {...tab} onSelect={onSelect} />
          ))}
        </FontScaleLimit>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    minHeight: sizes.tabBar,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  slot: { flexBasis: 0, minWidth: sizes.touchTarget },
  tab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBarItem,
  },
  activeTab: { backgroundColor: colors.accent },
}));
