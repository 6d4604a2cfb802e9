import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../../theme';
import { useTabBarClearance } from '../organisms/TabBar';
import { PageColumn } from './PageColumn';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScrollScreenProps extends ScreenFrameProps {
  /** Content on the brand color, which the first card overlaps. */
  hero?: ReactNode;
  isTab?: boolean;
}

export function ScrollScreen({ hero, isTab, children, ...frameProps }: ScrollScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const hasHero = hero !== undefined;
  const bottomInset = frameProps.footer ? 0 : insets.bottom;
  const paddingBottom = isTab ? tabBarClearance : bottomInset + spacing.lg;
  return (
    <ScreenFrame isOnBrand={hasHero} {...frameProps}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {hasHero && (
          <View style={styles.hero}>
            <PageColumn width={frameProps.width}>{hero}</PageColumn>
          </View>
        )}
        <PageColumn width={frameProps.width} gap="md" style={styles.content}>
          {children}
        </PageColumn>
      </ScrollView>
    </ScreenFrame>
  );
}

/** Extends the hero above the content, so that an overscroll shows no gap below the header. */
const OVERSCROLL_HEIGHT = 600;

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1 },
  hero: {
    marginTop: -OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT,
    paddingBottom: spacing.xl + spacing.lg,
    marginBottom: -spacing.xl,
    backgroundColor: colors.brand,
  },
}));
