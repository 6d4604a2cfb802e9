import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useBreakpoint, type ColorName } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import type { IconName } from '../atoms/icons';
import { Touchable, type TouchableProps } from '../atoms/Touchable';

export interface ListRowProps extends Partial<TouchableProps> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  maxLineCount?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  badge?: ReactNode;
  accessory?: ReactNode;
  /** Shown when the row can be pressed. Null hides it. */
  trailingIcon?: IconName | null;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  maxLineCount,
  leading,
  value,
  badge,
  accessory,
  trailingIcon = 'chevronRight',
  onPress,
  ...touchableProps
}: ListRowProps) {
  // On a narrow screen, parts move above and below the title, which would otherwise break mid-word.
  const { isNarrow, isVeryNarrow } = useBreakpoint();
  const lineCount = maxLineCount && isVeryNarrow ? 2 * maxLineCount : maxLineCount;
  const valueText = value !== undefined && (
    <AppText variant="label" color="textSecondary">
      {value}
    </AppText>
  );
  const content = (
    <Row gap="md" accessible={!onPress} style={styles.row}>
      {!isVeryNarrow && leading}
      <Column grows>
        {isVeryNarrow && <Row>{leading}</Row>}
        <AppText font="semiBold" color={titleColor} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {isNarrow && valueText}
        {isVeryNarrow && <Row>{badge}</Row>}
      </Column>
      <Row style={styles.trailing}>
        {!isNarrow && valueText}
        {!isVeryNarrow && badge}
        {accessory}
        {onPress && trailingIcon && <Icon name={trailingIcon} size={18} color="textSecondary" />}
      </Row>
    </Row>
  );
  return onPress ? (
    <Touchable {...touchableProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: spacing.sm + 1 },
  trailing: { maxWidth: '55%' },
});
