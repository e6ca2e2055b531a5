import { onOrAfter, yearly } from './dateRules';
import {
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  dayFromIso,
  isWeekend,
  weekdayOf,
  type Day,
} from './days';

export type DayKind = 'full' | 'half' | 'closed';

/** No rule foresees these. Add each new one here. */
const ONE_OFF_CLOSURES = [
  '2001-09-11',
  '2001-09-12',
  '2001-09-13',
  '2001-09-14',
  '2004-06-11',
  '2007-01-02',
  '2012-10-29',
  '2012-10-30',
  '2018-12-05',
  '2025-01-09',
].map(dayFromIso);

function observed(day: Day): Day {
  const weekday = weekdayOf(day);
  return day + Number(weekday === SUNDAY) - Number(weekday === SATURDAY);
}

const specialDaysAround = yearly(({ year, date, easter }) => {
  const thanksgiving = onOrAfter(THURSDAY, date(11, 22));
  const holidays = {
    // On a Saturday it closes nothing: the Friday belongs to the old year.
    newYear: Math.max(observed(date(1, 1)), date(1, 1)),
    ...(year >= 1998 && { kingDay: onOrAfter(MONDAY, date(1, 15)) }),
    washingtonsBirthday: onOrAfter(MONDAY, date(2, 15)),
    goodFriday: easter - 2,
    memorialDay: onOrAfter(MONDAY, date(5, 25)),
    ...(year >= 2022 && { juneteenth: observed(date(6, 19)) }),
    independenceDay: observed(date(7, 4)),
    laborDay: onOrAfter(MONDAY, date(9, 1)),
    thanksgiving,
    christmas: observed(date(12, 25)),
  };
  const days = new Map<Day, DayKind>();
  for (const day of [date(7, 3), thanksgiving + 1, date(12, 24)]) {
    days.set(day, 'half');
  }
  for (const day of [...Object.values(holidays), ...ONE_OFF_CLOSURES]) {
    days.set(day, 'closed');
  }
  return days;
});

export function newYorkDayKind(day: Day): DayKind {
  return isWeekend(day)
    ? 'closed'
    : (specialDaysAround(day).get(day) ?? 'full');
}
