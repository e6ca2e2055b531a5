import { LIMITS } from '../../contracts/limits';

/** Splits symbols into as few requests as the proxy allows. */
export function inBatches<Item>(symbols: readonly Item[]): Item[][] {
  const size = LIMITS.symbolsPerRequest;
  return Array.from({ length: Math.ceil(symbols.length / size) }, (_, index) =>
    symbols.slice(index * size, (index + 1) * size),
  );
}
