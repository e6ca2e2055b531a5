import { yearly } from './dateRules';
import { isWeekend, type Day } from './days';
import type { HalfDays } from './halfDays';
import { offsetOn } from './localTime';
import { newYorkDayKind } from './newYorkCalendar';

const NEW_YORK_SUMMER_OFFSET = -4 * 60;

/** From and until, in minutes after local midnight. */
export type Span = readonly [number, number];

export type Hours = { regular: Span; lunch?: Span; extended?: Span };

export type Exchange = {
  zone: string;
  /** Null on a day with no session. */
  hoursOn: (day: Day) => Hours | null;
  /** Where this is false, only the absence of bars reveals a holiday. */
  knowsHolidays: boolean;
  /** Minutes before midnight at which the next trading date begins. */
  eveningStart?: number;
};

export function span(text: string): Span {
  const [fromHour, fromMinute, toHour, toMinute] = text
    .split(/[:-]/)
    .map(Number);
  return [fromHour * 60 + fromMinute, toHour * 60 + toMinute];
}

export function onWeekdays(
  zone: string,
  regular: string,
  lunch?: string,
): Exchange {
  const hours = {
    regular: span(regular),
    lunch: lunch ? span(lunch) : undefined,
  };
  return {
    zone,
    hoursOn: day => (isWeekend(day) ? null : hours),
    knowsHolidays: false,
  };
}

export function onNewYorkDays(
  zone: string,
  full: Hours,
  half: Hours,
): Exchange {
  const hours = { full, half, closed: null };
  return {
    zone,
    hoursOn: day => hours[newYorkDayKind(day)],
    knowsHolidays: true,
  };
}

function withHoursWhen(
  applies: (day: Day) => boolean,
  regular: string,
  exchange: Exchange,
): Exchange {
  const hours = { regular: span(regular) };
  return {
    ...exchange,
    hoursOn(day) {
      const usual = exchange.hoursOn(day);
      return usual && applies(day) ? hours : usual;
    },
  };
}

export function withHalfDays(
  exchange: Exchange,
  halfDays: HalfDays,
  regular: string,
): Exchange {
  const halfDaysAround = yearly(halfDays);
  return withHoursWhen(
    day => halfDaysAround(day).includes(day),
    regular,
    exchange,
  );
}

/** For a country without summer time, whose exchange keeps step with Wall Street. */
export function withNewYorkSummer(
  exchange: Exchange,
  regular: string,
): Exchange {
  return withHoursWhen(
    day => offsetOn('America/New_York', day) === NEW_YORK_SUMMER_OFFSET,
    regular,
    exchange,
  );
}
