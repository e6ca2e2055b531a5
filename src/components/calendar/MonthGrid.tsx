import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import type { DateSpan } from '../../domain/ranges';
import { calendarDay } from '../../domain/time';
import { colors } from '../../theme';
import Text from '../common/Text';
import CalendarDay, { type DayMark } from './CalendarDay';

const THEME = { calendarBackground: colors.card, weekVerticalMargin: 1 };
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

type Props = {
  /** YYYY-MM */
  month: string;
  dates: Partial<DateSpan>;
  today: string;
  onPick: (date: string) => void;
};

function marksFor({
  month,
  dates: { from, to },
  today,
}: Props): Record<string, DayMark> {
  const days = Array.from(
    { length: calendarDay(month).daysInMonth() },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  return Object.fromEntries(
    days.map(day => [
      day,
      {
        selected: day === from || day === to,
        marked: Boolean(from && to && day > from && day < to),
        inactive: day > today,
      },
    ]),
  );
}

function renderWeekdays(): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map(name => (
        <Text
          key={name}
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

export default function MonthGrid(props: Props): ReactElement {
  return (
    <Calendar
      key={props.month}
      initialDate={`${props.month}-01`}
      firstDay={1}
      hideExtraDays
      theme={THEME}
      customHeader={renderWeekdays}
      dayComponent={CalendarDay}
      markedDates={marksFor(props)}
      onDayPress={day => props.onPick(day.dateString)}
    />
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
});
