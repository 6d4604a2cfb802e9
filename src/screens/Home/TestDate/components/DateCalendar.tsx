import dayjs from 'dayjs';
import { Calendar, type DateData } from 'react-native-calendars';
import { AppText } from '../../../../components/atoms/AppText';
import { FontScaleLimit } from '../../../../components/atoms/FontScaleLimit';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { Touchable } from '../../../../components/atoms/Touchable';
import { createStylesHook, radii, spacing, useBreakpoint, useColors } from '../../../../theme';
import { CALENDAR_DATE_FORMAT } from '../../../../utils/time';
import { MonthHeader } from './MonthHeader';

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
      <AppText font="semiBold" color={isSelected ? 'onSelected' : 'text'} isCentered>
        {date?.day}
      </AppText>
    </Touchable>
  );
}

export function DateCalendar({ selectedDate, onSelect }: DateCalendarProps) {
  const colors = useColors();
  const styles = useStyles();
  // On a narrow screen, seven 44-point days fit only if the card extends over the gutters.
  const { isNarrow, gutter } = useBreakpoint();
  const theme = { calendarBackground: colors.surface, weekVerticalMargin: spacing.xxs };
  return (
    <SurfaceCard
      style={[styles.card, isNarrow && [styles.fullWidthCard, { marginHorizontal: -gutter }]]}
    >
      <FontScaleLimit>
        {/* The calendar reads its theme only when it mounts. */}
        <Calendar
          key={colors.surface}
          testID="calendar"
          theme={theme}
          style={isNarrow && styles.fullWidthCalendar}
          current={selectedDate ?? undefined}
          minDate={dayjs().format(CALENDAR_DATE_FORMAT)}
          markedDates={selectedDate ? { [selectedDate]: { selected: true } } : {}}
          onDayPress={day => onSelect(day.dateString)}
          dayComponent={Day}
          customHeader={MonthHeader}
          hideExtraDays
        />
      </FontScaleLimit>
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { overflow: 'hidden', paddingHorizontal: 0, paddingTop: 0 },
  fullWidthCard: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  fullWidthCalendar: { paddingLeft: 0, paddingRight: 0 },
  day: { borderRadius: radii.pill },
  pastDay: { opacity: 0.35 },
  today: { backgroundColor: colors.surfaceMuted },
  selectedDay: { backgroundColor: colors.selected },
}));
