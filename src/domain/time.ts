import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Bar } from '../../contracts/bar';

dayjs.extend(utc);

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const ISO_DATE = 'YYYY-MM-DD';
export const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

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
  return formatBarTime({ time: Date.parse(date) });
}

// These two label every frame of a pan, for which dayjs is too slow.
export const dayAndMonth = (wall: Date): string =>
  `${wall.getUTCDate()} ${MONTHS[wall.getUTCMonth()]}`;
export const timeOfDay = (wall: Date): string =>
  wall.toISOString().slice(11, 16);

/** A daily bar has no offset, and shows no time of day. */
export function formatBarTime(bar: Moment): string {
  const wall = new Date(wallTime(bar));
  return `${dayAndMonth(wall)} ${bar.utcOffset === undefined ? wall.getUTCFullYear() : timeOfDay(wall)}`;
}

/** On the phone's own clock, with as much of the date as it takes. */
export function formatLocalTime(time: number | string, now: number): string {
  const then = dayjs(time);
  if (then.isSame(now, 'day')) {
    return then.format('HH:mm');
  }
  return then.format(
    then.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm',
  );
}
