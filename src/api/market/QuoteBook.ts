import { z } from 'zod';
import {
  quoteSchema,
  type Quote,
  type QuotesReply,
} from '../../../contracts/market';
import type { PriceCache } from './PriceCache';

/** The slowest refresh, and time for its reply. */
export const LIVE_MS = 75_000;
const SAVE_TICKS_AFTER_MS = 20_000;
const SAVE_NEW_SYMBOLS_AFTER_MS = 300;
const MOST_SYMBOLS = 2500;
const CACHE_KEY = 'quotes';

export type QuoteEntry = {
  quote?: Quote;
  /** False for a figure that may be out of date, which is shown with its time. */
  live: boolean;
  unavailable?: boolean;
};

const NO_QUOTE: QuoteEntry = { live: false };

function sameFigures(a: Quote, b: Quote): boolean {
  const names = Object.keys(b) as (keyof Quote)[];
  return names.every(name => name === 'fetchedAt' || a[name] === b[name]);
}

/** The latest quote of each symbol. An entry is replaced only when it would look different. */
export class QuoteBook {
  /** Rises whenever any entry is replaced. */
  version = 0;

  /** Least recently received first. */
  private entries = new Map<string, QuoteEntry>();
  private readonly liveQuotes = new Map<
    string,
    { quote: Quote; receivedAt: number }
  >();
  private readonly listeners = new Set<() => void>();
  private nextSave?: { at: number; timer: ReturnType<typeof setTimeout> };

  constructor(private readonly cache: PriceCache) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get(symbol: string): QuoteEntry {
    return this.entries.get(symbol) ?? NO_QUOTE;
  }

  ageOf(symbol: string): number {
    return Date.now() - (this.liveQuotes.get(symbol)?.receivedAt ?? -Infinity);
  }

  async restore(): Promise<void> {
    const saved =
      (await this.cache.read(CACHE_KEY, z.array(quoteSchema))) ?? [];
    this.entries = new Map<string, QuoteEntry>([
      ...saved.map(quote => [quote.symbol, { quote, live: false }] as const),
      ...this.entries,
    ]);
    this.announce();
  }

  accept({ quotes, unavailable, heldOver }: QuotesReply): void {
    const anyNew = quotes.some(({ symbol }) => !this.liveQuotes.has(symbol));
    for (const quote of quotes) {
      const old = this.get(quote.symbol);
      const unchanged = old.live && old.quote && sameFigures(old.quote, quote);
      this.entries.delete(quote.symbol);
      this.entries.set(quote.symbol, unchanged ? old : { quote, live: true });
      this.liveQuotes.set(quote.symbol, { quote, receivedAt: Date.now() });
    }
    heldOver.forEach(symbol => this.retire(symbol));
    for (const symbol of unavailable.filter(
      one => !this.get(one).unavailable,
    )) {
      this.retire(symbol);
      this.entries.set(symbol, { ...this.get(symbol), unavailable: true });
    }
    for (const symbol of [...this.entries.keys()].slice(0, -MOST_SYMBOLS)) {
      this.entries.delete(symbol);
      this.liveQuotes.delete(symbol);
    }
    this.announce();
    this.saveWithin(anyNew ? SAVE_NEW_SYMBOLS_AFTER_MS : SAVE_TICKS_AFTER_MS);
  }

  /** Stops calling quotes live once they are `maxAgeMs` old, or the clock has gone back. */
  expire(maxAgeMs = LIVE_MS): void {
    const expired = [...this.liveQuotes.keys()].filter(
      symbol => Math.abs(this.ageOf(symbol)) >= maxAgeMs,
    );
    expired.forEach(symbol => this.retire(symbol));
    if (expired.length > 0) {
      this.announce();
    }
  }

  /** Saves at once what is waiting to be saved. */
  save(): void {
    if (!this.nextSave) {
      return;
    }
    clearTimeout(this.nextSave.timer);
    this.nextSave = undefined;
    this.cache.write(
      CACHE_KEY,
      [...this.entries].flatMap(
        ([symbol, { quote }]) =>
          this.liveQuotes.get(symbol)?.quote ?? quote ?? [],
      ),
    );
  }

  private retire(symbol: string): void {
    const last = this.liveQuotes.get(symbol);
    if (last) {
      this.entries.set(symbol, { quote: last.quote, live: false });
      this.liveQuotes.delete(symbol);
    }
  }

  private saveWithin(delayMs: number): void {
    const at = Date.now() + delayMs;
    if (!this.nextSave || at < this.nextSave.at) {
      clearTimeout(this.nextSave?.timer);
      this.nextSave = { at, timer: setTimeout(() => this.save(), delayMs) };
    }
  }

  private announce(): void {
    this.version++;
    this.listeners.forEach(listener => listener());
  }
}
