import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export function readFixture(name) {
  const file = path.join(__dirname, '../../fixtures/indicators', name);
  return Papa.parse(readFileSync(file, 'utf8'), {
    header: true,
    skipEmptyLines: true,
    transform: (cell, column) =>
      column === 'time' ? Date.parse(cell) : Number(cell),
  }).data;
}

/** New objects each time, so that nothing comes from the cache. */
export function copyOf(bars) {
  return bars.map(original => ({ ...original }));
}

export function bar(high, low, close, volume = 100) {
  return { time: 0, open: close, high, low, close, volume };
}

export function barsAt(prices, volume = 100) {
  return prices.map(price => bar(price, price, price, volume));
}

export const WALK = readFixture('input.csv');
