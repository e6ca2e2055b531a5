import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { dayFromIso, type Day } from '../../../functions/src/market/clock/days';
import type { Instrument } from '../source';

export type SampleInstrument = Instrument & {
  listedOn: Day;
  price: number;
  volume: number;
  /** These two are yearly, as fractions. */
  volatility: number;
  growth: number;
  /** With the market as a whole, from -1 to 1. */
  correlation: number;
  /** The share of its distance from the long-run trend that a price gives up each day. */
  pull: number;
  /** A fund takes these two from the index that it tracks, and so moves with it. */
  seed: string;
  walksFrom: Day;
};

type CsvRow = Record<string, string>;

const CORRELATIONS: Record<Instrument['kind'], number> = {
  EQUITY: 0.55,
  ETF: 0.75,
  INDEX: 0.93,
  FUTURE: 0.15,
  CURRENCY: 0.15,
  CRYPTOCURRENCY: 0.3,
};

function toInstrument(row: CsvRow, tracked: CsvRow = row): SampleInstrument {
  const isFearGauge = row.symbol === '^VIX';
  return {
    symbol: row.symbol,
    name: row.name,
    exchange: row.exchange,
    kind: row.kind as Instrument['kind'],
    currency: row.currency,
    sector: row.sector || undefined,
    listedOn: dayFromIso(row.listed),
    price: Number(row.price),
    volume: Number(row.millionsTraded) * 1e6,
    volatility: Number(tracked.volatilityPct) / 100,
    growth: Number(tracked.growthPct) / 100,
    correlation: isFearGauge
      ? -0.8
      : CORRELATIONS[tracked.kind as Instrument['kind']],
    pull: isFearGauge ? 0.03 : 0.002,
    seed: tracked.symbol,
    walksFrom: dayFromIso(tracked.listed),
  };
}

const { data: rows } = Papa.parse<CsvRow>(
  readFileSync(join(__dirname, 'instruments.csv'), 'utf8'),
  { header: true, skipEmptyLines: true },
);

export const SAMPLE_INSTRUMENTS: ReadonlyMap<string, SampleInstrument> =
  new Map(
    rows.map(row => [
      row.symbol,
      toInstrument(
        row,
        rows.find(other => other.symbol === row.tracks),
      ),
    ]),
  );

/** US stocks first, then funds, indexes and other markets. */
export const SAMPLE_SYMBOLS = [...SAMPLE_INSTRUMENTS.keys()];
