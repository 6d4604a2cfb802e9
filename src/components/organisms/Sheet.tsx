import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Deferred } from '../atoms/Deferred';
import { Column, Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';
import { Overlay, type CloseAndRun, type OverlayControl } from './Overlay';

interface SheetProps extends OverlayControl {
  title: string;
  subtitle?: string;
  titleAccessory?: ReactNode;
  /** For content that scrolls by itself. The sheet is never taller than most of the screen. */
  height?: number | '100%';
  children: (closeAndRun: CloseAndRun) => ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  titleAccessory,
  height,
  children,
}: SheetProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <Overlay isOpen={isOpen} onClose={onClose} position="bottom">
      {closeAndRun => (
        <Column gap="sm" style={[styles.sheet, { height, paddingBottom }]}>
          <View style={styles.handle} />
          <Row>
            <Column grows>
              <Row wraps>
                <AppText variant="title2" role="heading">
                  {title}
                </AppText>
                {titleAccessory}
              </Row>
              {subtitle !== undefined && (
                <AppText variant="label" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {height ? (
            <Deferred>{children(closeAndRun)}</Deferred>
          ) : (
            <ScrollView bounces={false}>{children(closeAndRun)}</ScrollView>
          )}
        </Column>
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxReadingWidth,
    maxHeight: '88%',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },

  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));
