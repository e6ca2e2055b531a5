import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Bar } from './bar';

dayjs.extend(utc);

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const ISO_DATE = 'YYYY-MM-DD';
const READABLE_DATE = 'D MMM YYYY';

/** An instant, and the exchange's offset from UTC in minutes. */
export type Moment = Pick<Bar, 'time' | 'utcOffset'>;

/** The time whose UTC reading is what the exchange's clock showed. */
export function wallTime({ time, utcOffset = 0 }: Moment): number {
  return time + utcOffset * MINUTE;
}

export function exchangeDate(moment: Moment): string {
  return new Date(wallTime(moment)).toISOString().slice(0, 10);
}

export function localDate(time: number): string {
  return dayjs(time).format(ISO_DATE);
}

export function calendarDay(date: string): Dayjs {
  return dayjs.utc(date);
}

export function formatDate(date: string): string {
  return calendarDay(date).format(READABLE_DATE);
}

/** A daily bar has no offset, and shows no time of day. */
export function formatBarTime(bar: Moment): string {
  return dayjs
    .utc(wallTime(bar))
    .format(bar.utcOffset === undefined ? READABLE_DATE : 'D MMM HH:mm');
}

/** On the phone's own clock, with as much of the date as it takes. */
export function formatLocalTime(time: number | string, now: number): string {
  const then = dayjs(time);
  if (then.isSame(now, 'day')) {
    return then.format('HH:mm');
  }
  return then.format(
    then.isSame(now, 'year') ? 'D MMM HH:mm' : `${READABLE_DATE} HH:mm`,
  );
}
