import { Refusal } from '../../http/Refusal';

/** Reads one symbol's part of a batch, and rejects if that part failed. */
export type BySymbol<Value> = (symbol: string) => Promise<Value>;

/**
 * One row that OpenBB cannot validate fails its whole call. A failed batch is
 * halved until that symbol stands alone, unless both halves fail, as they do
 * in an outage. Each symbol gets the result of the last call that held it.
 */
export function isolateFault<Result>(
  batch: string[],
  call: (symbols: string[]) => Promise<Result>,
): BySymbol<Result> {
  const results: Record<string, Promise<Result>> = {};

  function isFaulty(symbols: string[]): Promise<boolean> {
    const result = call(symbols);
    symbols.forEach(symbol => (results[symbol] = result));
    return result.then(
      () => false,
      error => error instanceof Refusal && error.code === 'upstream',
    );
  }

  async function narrow(...groups: string[][]): Promise<void> {
    const faults = await Promise.all(groups.map(isFaulty));
    const [suspects, ...others] = groups.filter((_, index) => faults[index]);
    if (suspects?.length > 1 && others.length === 0) {
      const half = Math.ceil(suspects.length / 2);
      await narrow(suspects.slice(0, half), suspects.slice(half));
    }
  }

  const narrowed = narrow(batch);
  return symbol => narrowed.then(() => results[symbol]);
}
