import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Flex';
import { IconButton } from '../../../../components/atoms/IconButton';
import { spacing } from '../../../../theme';

interface MonthHeaderProps {
  /** An XDate, whose format tokens differ from those of dayjs. */
  month: { toString(format: string): string };
  addMonth: (monthCount: number) => void;
}

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Replaces the library's header, which TalkBack exposes as one control without a label. */
export function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  return (
    <>
      <Row style={styles.monthRow}>
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          tone="neutral"
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="heading" isCentered grows>
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevronRight"
          label="Next month"
          tone="neutral"
          onPress={() => addMonth(1)}
        />
      </Row>
      {/* Each day's label includes its weekday. */}
      <View aria-hidden style={styles.weekdayRow}>
        {WEEKDAY_NAMES.map(name => (
          <AppText key={name} variant="caption" color="textSecondary" isCentered grows>
            {name}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  monthRow: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  weekdayRow: { flexDirection: 'row', marginBottom: spacing.sm },
});
