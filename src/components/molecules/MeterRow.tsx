import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useBreakpoint, type ColorName } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { ProgressBar } from '../atoms/ProgressBar';
import { Touchable } from '../atoms/Touchable';

interface MeterRowProps {
  title: string;
  detail?: string;
  badge?: ReactNode;
  /** Null hides the bar. */
  percent: number | null;
  color: ColorName;
  hint: string;
  onPress: () => void;
  /** A second control at the start of the row. */
  leading?: ReactNode;
}

/** A pressable row with a percentage and its bar. */
export function MeterRow({
  title,
  detail,
  badge,
  percent,
  color,
  hint,
  onPress,
  leading,
}: MeterRowProps) {
  // Large text moves the percentage below the title, which would otherwise break mid-word.
  const { isVeryNarrow } = useBreakpoint();
  const percentText = percent !== null && (
    <AppText font="bold" style={styles.percent}>{`${percent}%`}</AppText>
  );
  return (
    <Row gap="md">
      {leading}
      <Touchable accessibilityHint={hint} onPress={onPress} style={styles.row}>
        <Column gap="sm" grows>
          <Row>
            <Column gap="xxs" grows>
              <AppText font="semiBold">{title}</AppText>
              <Row wraps>
                {detail !== undefined && (
                  <AppText variant="label" color="textSecondary">
                    {detail}
                  </AppText>
                )}
                {badge}
                {isVeryNarrow && percentText}
              </Row>
            </Column>
            {!isVeryNarrow && percentText}
          </Row>
          {percent !== null && <ProgressBar fraction={percent / 100} color={color} height={7} />}
        </Column>
        {!isVeryNarrow && <Icon name="chevronRight" size={18} color="textSecondary" />}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  percent: { flexShrink: 0 },
});
