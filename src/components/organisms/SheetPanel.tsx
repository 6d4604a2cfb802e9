import type { ReactNode, Ref } from 'react';
import { View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { FontScaleLimit } from '../atoms/FontScaleLimit';
import { IconButton } from '../atoms/IconButton';

export interface SheetPanelProps {
  title: string;
  titleRef?: Ref<Text>;
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  /** For content that scrolls by itself. The sheet is never taller than most of the screen. */
  height?: number | '100%';
  onClose: () => void;
  children: ReactNode;
}

/** The surface, handle and title of a bottom sheet. */
export function SheetPanel({
  title,
  titleRef,
  titleAccessory,
  subtitle,
  height,
  onClose,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <Column gap="sm" style={[styles.sheet, { height, paddingBottom }]}>
      <View style={styles.handle} />
      <Row>
        <Column grows>
          <Row wraps>
            <FontScaleLimit>
              <AppText ref={titleRef} variant="title2" role="heading">
                {title}
              </AppText>
            </FontScaleLimit>
            {titleAccessory}
          </Row>
          {subtitle}
        </Column>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {children}
    </Column>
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
