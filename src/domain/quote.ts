import type { Quote } from '../../contracts/market';
import { DAY, exchangeDate, formatDate } from './time';

/** From a Thursday's close to the Tuesday after Easter. */
const LONG_WEEKEND_DAYS = 5;

/** The price that the day's change belongs to. It stays put after the close. */
export function regularPrice(quote: Quote): number {
  return quote.regularClose ?? quote.price;
}

/** The date of the day's figures, where a halt or thin trading has left them older than a reader would take them for. */
export function oldTradingDate(quote: Quote): string | null {
  const { session, tradingDate, fetchedAt, utcOffset } = quote;
  const today = exchangeDate({ time: Date.parse(fetchedAt), utcOffset });
  const days = (Date.parse(today) - Date.parse(tradingDate)) / DAY;
  const hasOpened = session === 'regular' || session === 'post';
  return days > (hasOpened ? 0 : LONG_WEEKEND_DAYS)
    ? formatDate(tradingDate)
    : null;
}

type ExtendedMove = {
  label: 'Pre' | 'Post';
  price: number;
  change: number;
  changePct: number;
};

/** The last pre- or post-market trade, against the regular close before it. */
export function extendedMove({
  price,
  priceSession,
  regularClose,
}: Quote): ExtendedMove | null {
  if (priceSession === 'regular' || !regularClose) {
    return null;
  }
  const change = price - regularClose;
  return {
    label: priceSession === 'pre' ? 'Pre' : 'Post',
    price,
    change,
    changePct: (100 * change) / regularClose,
  };
}
