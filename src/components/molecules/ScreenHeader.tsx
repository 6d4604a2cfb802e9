import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing, useBreakpoint } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { FontScaleLimit } from '../atoms/FontScaleLimit';
import { IconButton } from '../atoms/IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it, the header is the large title of a tab. */
  onBack?: () => void;
  backIcon?: 'chevronLeft' | 'close';
  backLabel?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  isOnBrand?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'chevronLeft',
  backLabel = backIcon === 'close' ? 'Close' : 'Back',
  leading,
  actions,
  isOnBrand,
}: ScreenHeaderProps) {
  const { maxRowFontScale } = useBreakpoint();
  return (
    <FontScaleLimit maxScale={actions ? maxRowFontScale : MAX_BAR_FONT_SCALE}>
      <Row gap="md" style={styles.header}>
        {onBack && (
          <IconButton
            icon={backIcon}
            label={backLabel}
            tone={isOnBrand ? 'brand' : 'surface'}
            onPress={onBack}
          />
        )}
        {leading}
        <Column grows>
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'title1'}
            color={isOnBrand ? 'onBrand' : 'text'}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="label"
              color={isOnBrand ? 'onBrandSecondary' : 'textSecondary'}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions && <Row>{actions}</Row>}
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 62, paddingVertical: spacing.sm } });
