import {
  exchangeSuffixOf,
  type ExchangeSuffix,
} from '../../../../contracts/symbol';
import { FRIDAY, isWeekend, weekdayOf } from './days';
import {
  christmasEve,
  decemberEves,
  germanYearEnd,
  holyWednesday,
  hongKongEves,
  observedDecemberEves,
  swedishEves,
} from './halfDays';
import {
  onNewYorkDays,
  onWeekdays,
  span,
  withHalfDays,
  withNewYorkSummer,
  type Exchange,
} from './schedule';

const US_STOCKS = onNewYorkDays(
  'America/New_York',
  { regular: span('09:30-16:00'), extended: span('04:00-20:00') },
  { regular: span('09:30-13:00'), extended: span('04:00-17:00') },
);

const US_INDEXES = onNewYorkDays(
  'America/New_York',
  { regular: span('09:30-16:00') },
  { regular: span('09:30-13:00') },
);

const FUTURES: Exchange = {
  zone: 'America/New_York',
  hoursOn: day => (isWeekend(day) ? null : { regular: [-6 * 60, 17 * 60] }),
  knowsHolidays: false,
  eveningStart: 6 * 60,
};

const ALL_DAY = { regular: span('00:00-24:00') };
const UNTIL_NEW_YORK_CLOSES = { regular: span('00:00-22:00') };

const CURRENCIES: Exchange = {
  zone: 'Europe/London',
  hoursOn(day) {
    if (isWeekend(day)) {
      return null;
    }
    return weekdayOf(day) === FRIDAY ? UNTIL_NEW_YORK_CLOSES : ALL_DAY;
  },
  knowsHolidays: false,
};

const CRYPTO: Exchange = {
  zone: 'UTC',
  hoursOn: () => ALL_DAY,
  knowsHolidays: true,
};

const TORONTO = withHalfDays(
  onWeekdays('America/Toronto', '09:30-16:00'),
  christmasEve,
  '09:30-13:00',
);

const EURONEXT = withHalfDays(
  onWeekdays('Europe/Paris', '09:00-17:30'),
  decemberEves,
  '09:00-14:05',
);

const BY_SUFFIX: Record<ExchangeSuffix, Exchange> = {
  TO: TORONTO,
  V: TORONTO,
  L: withHalfDays(
    onWeekdays('Europe/London', '08:00-16:30'),
    observedDecemberEves,
    '08:00-12:30',
  ),
  DE: withHalfDays(
    onWeekdays('Europe/Berlin', '09:00-17:30'),
    germanYearEnd,
    '09:00-14:00',
  ),
  F: withHalfDays(
    onWeekdays('Europe/Berlin', '08:00-22:00'),
    germanYearEnd,
    '08:00-14:00',
  ),
  PA: EURONEXT,
  AS: EURONEXT,
  BR: EURONEXT,
  MI: onWeekdays('Europe/Rome', '09:00-17:30'),
  MC: onWeekdays('Europe/Madrid', '09:00-17:30'),
  SW: onWeekdays('Europe/Zurich', '09:00-17:30'),
  ST: withHalfDays(
    onWeekdays('Europe/Stockholm', '09:00-17:30'),
    swedishEves,
    '09:00-13:00',
  ),
  OL: withHalfDays(
    onWeekdays('Europe/Oslo', '09:00-16:20'),
    holyWednesday,
    '09:00-13:00',
  ),
  CO: onWeekdays('Europe/Copenhagen', '09:00-17:00'),
  HE: onWeekdays('Europe/Helsinki', '10:00-18:30'),
  T: onWeekdays('Asia/Tokyo', '09:00-15:30', '11:30-12:30'),
  HK: withHalfDays(
    onWeekdays('Asia/Hong_Kong', '09:30-16:00', '12:00-13:00'),
    hongKongEves,
    '09:30-12:00',
  ),
  SS: onWeekdays('Asia/Shanghai', '09:30-15:00', '11:30-13:00'),
  SZ: onWeekdays('Asia/Shanghai', '09:30-15:00', '11:30-13:00'),
  KS: onWeekdays('Asia/Seoul', '09:00-15:30'),
  TW: onWeekdays('Asia/Taipei', '09:00-13:30'),
  SI: onWeekdays('Asia/Singapore', '09:00-17:00', '12:00-13:00'),
  BO: onWeekdays('Asia/Kolkata', '09:15-15:30'),
  NS: onWeekdays('Asia/Kolkata', '09:15-15:30'),
  AX: withHalfDays(
    onWeekdays('Australia/Sydney', '10:00-16:00'),
    observedDecemberEves,
    '10:00-14:10',
  ),
  NZ: withHalfDays(
    onWeekdays('Pacific/Auckland', '10:00-16:45'),
    observedDecemberEves,
    '10:00-12:45',
  ),
  SA: withNewYorkSummer(
    onWeekdays('America/Sao_Paulo', '10:00-18:00'),
    '10:00-17:00',
  ),
  MX: withNewYorkSummer(
    onWeekdays('America/Mexico_City', '08:30-15:00'),
    '07:30-14:00',
  ),
};

const TREASURY_YIELDS = onWeekdays('America/Chicago', '07:20-14:00');

const BY_INDEX: Record<string, Exchange | undefined> = {
  '^VIX': onNewYorkDays(
    'America/Chicago',
    { regular: span('02:15-15:15') },
    { regular: span('02:15-12:15') },
  ),
  '^IRX': TREASURY_YIELDS,
  '^FVX': TREASURY_YIELDS,
  '^TNX': TREASURY_YIELDS,
  '^TYX': TREASURY_YIELDS,
  '^GSPTSE': BY_SUFFIX.TO,
  '^FTSE': BY_SUFFIX.L,
  '^FTMC': BY_SUFFIX.L,
  '^GDAXI': BY_SUFFIX.DE,
  '^MDAXI': BY_SUFFIX.DE,
  '^STOXX': BY_SUFFIX.DE,
  '^STOXX50E': BY_SUFFIX.DE,
  '^FCHI': BY_SUFFIX.PA,
  '^N100': BY_SUFFIX.PA,
  '^AEX': BY_SUFFIX.AS,
  '^BFX': BY_SUFFIX.BR,
  '^IBEX': BY_SUFFIX.MC,
  '^SSMI': BY_SUFFIX.SW,
  '^OMX': BY_SUFFIX.ST,
  '^OMXC25': BY_SUFFIX.CO,
  '^OMXH25': BY_SUFFIX.HE,
  '^N225': BY_SUFFIX.T,
  '^HSI': BY_SUFFIX.HK,
  '^HSCE': BY_SUFFIX.HK,
  '^KS11': BY_SUFFIX.KS,
  '^TWII': BY_SUFFIX.TW,
  '^STI': BY_SUFFIX.SI,
  '^BSESN': BY_SUFFIX.BO,
  '^NSEI': BY_SUFFIX.NS,
  '^NSEBANK': BY_SUFFIX.NS,
  '^AXJO': BY_SUFFIX.AX,
  '^AORD': BY_SUFFIX.AX,
  '^NZ50': BY_SUFFIX.NZ,
  '^BVSP': BY_SUFFIX.SA,
  '^MXX': BY_SUFFIX.MX,
};

/** The upstream reports no dependable time zone, so the spelling decides. */
export function exchangeOf(symbol: string): Exchange {
  const suffix = exchangeSuffixOf(symbol);
  if (suffix) {
    return BY_SUFFIX[suffix];
  }
  if (symbol.startsWith('^')) {
    return BY_INDEX[symbol] ?? US_INDEXES;
  }
  if (symbol.endsWith('=F')) {
    return FUTURES;
  }
  if (symbol.endsWith('=X')) {
    return CURRENCIES;
  }
  return /-(USDT?|EUR|GBP|CAD|AUD|JPY|INR|BTC|ETH)$/.test(symbol)
    ? CRYPTO
    : US_STOCKS;
}
