import dayjs from 'dayjs';
import { Calendar, type DateData } from 'react-native-calendars';
import { AppText } from '../../../../components/atoms/AppText';
import { IconTile } from '../../../../components/atoms/IconTile';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { Touchable } from '../../../../components/atoms/Touchable';
import { createStylesHook, fonts, radii, spacing, typography, useColors } from '../../../../theme';
import { CALENDAR_DATE_FORMAT } from '../../../../utils/time';

interface DateCalendarProps {
  selectedDate: string | null;
  onSelect: (date: string) => void;
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

/** Replaces the library's day, whose target is smaller than 44 points. */
function Day({ date, state, marking, onPress }: DayProps) {
  const styles = useStyles();
  const isSelected = marking?.selected ?? false;
  const isPast = state === 'disabled';
  return (
    <Touchable
      aria-label={dayjs(date?.dateString).format('dddd, MMMM D, YYYY')}
      aria-selected={isSelected}
      disabled={isPast}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isPast && styles.pastDay,
        state === 'today' && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <AppText
        font="semiBold"
        color={isSelected ? 'onSelected' : 'text'}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {date?.day}
      </AppText>
    </Touchable>
  );
}

function renderArrow(direction: 'left' | 'right') {
  return (
    <IconTile icon={direction === 'left' ? 'chevronLeft' : 'chevronRight'} size={44} isRound />
  );
}

export function DateCalendar({ selectedDate, onSelect }: DateCalendarProps) {
  const colors = useColors();
  const styles = useStyles();
  const theme = {
    calendarBackground: colors.surface,
    monthTextColor: colors.text,
    textSectionTitleColor: colors.textSecondary,
    textMonthFontFamily: fonts.bold,
    textMonthFontWeight: undefined,
    textMonthFontSize: typography.heading.fontSize,
    textDayHeaderFontFamily: fonts.medium,
    weekVerticalMargin: spacing.xxs,
  };
  return (
    <SurfaceCard style={styles.card}>
      {/* The calendar reads its theme only when it mounts. */}
      <Calendar
        key={colors.surface}
        testID="calendar"
        theme={theme}
        current={selectedDate ?? undefined}
        minDate={dayjs().format(CALENDAR_DATE_FORMAT)}
        markedDates={selectedDate ? { [selectedDate]: { selected: true } } : {}}
        onDayPress={day => onSelect(day.dateString)}
        dayComponent={Day}
        renderArrow={renderArrow}
        hideExtraDays
      />
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { overflow: 'hidden', paddingHorizontal: 0, paddingTop: 0 },
  day: { borderRadius: radii.pill },
  pastDay: { opacity: 0.35 },
  today: { backgroundColor: colors.surfaceMuted },
  selectedDay: { backgroundColor: colors.selected },
}));
