import { oldTradingDate } from '../../../src/domain/quote';
import { quoteOf } from '../../fakes/marketData';

test.each([
  ['regular', '2026-03-11T15:00Z', '2026-03-11', null],
  ['regular', '2026-03-11T15:00Z', '2026-03-10', '10 Mar 2026'],
  ['post', '2026-03-11T23:30Z', '2026-03-10', '10 Mar 2026'],
  // A future's evening session counts towards the next day.
  ['regular', '2026-03-12T01:00Z', '2026-03-12', null],
  ['pre', '2026-03-09T12:00Z', '2026-03-06', null],
  ['closed', '2026-03-14T15:00Z', '2026-03-06', '6 Mar 2026'],
])(
  'a %s quote at %s with the figures of %s is dated %p',
  (session, fetchedAt, tradingDate, shown) => {
    expect(
      oldTradingDate(quoteOf('A', { session, fetchedAt, tradingDate })),
    ).toBe(shown);
  },
);
