import type { Bar } from '../../../contracts/bar';

/** One bar being fed. `replace` says that it takes the place of the last one. */
export type Step = { bar: Bar; index: number; replace: boolean };

/**
 * A value for each bar, which must be read on every step. It is NaN while it
 * warms up, so plain arithmetic carries the warm-up along. A series that feeds
 * another is NaN for no other reason, or replacing a bar would put them out of step.
 */
export type Series<Value = number> = (step: Step) => Value;

type LibraryIndicator<Input, Result> = {
  update(input: Input, replace: boolean): Result | null;
};

export const candle: Series<Bar> = step => step.bar;
export const high: Series = step => step.bar.high;
export const low: Series = step => step.bar.low;
export const close: Series = step => step.bar.close;
export const volume: Series = step => step.bar.volume;

export function map<Input>(
  source: Series<Input>,
  convert: (value: Input) => number,
): Series {
  return step => convert(source(step));
}

export function combine(
  first: Series,
  second: Series,
  join: (first: number, second: number) => number,
): Series {
  return step => join(first(step), second(step));
}

export function minus(first: Series, second: Series): Series {
  return step => first(step) - second(step);
}

export function percent(fraction: Series): Series {
  return step => 100 * fraction(step);
}

/** `top / bottom`, or `neutral` where there is nothing to divide by. */
export function ratio(top: Series, bottom: Series, neutral = 0): Series {
  return combine(top, bottom, (dividend, divisor) =>
    divisor === 0 && !Number.isNaN(dividend) ? neutral : dividend / divisor,
  );
}

export function fromBar(source: Series, first: number): Series {
  return step => {
    const value = source(step);
    return step.index < first ? NaN : value;
  };
}

/** Lets several readers share a series that must advance only once a step. */
export function shared<Value>(advance: Series<Value>): Series<Value> {
  let lastStep: Step | undefined;
  let value: Value;
  return step => {
    if (step !== lastStep) {
      lastStep = step;
      value = advance(step);
    }
    return value;
  };
}

/** A state that follows from the previous bar's, which `next` must not change. */
export function recurrence<State>(
  initial: State,
  next: (previous: State, step: Step) => State,
): Series<State> {
  let settled = initial;
  let latest = initial;
  return shared(step => {
    if (!step.replace) {
      settled = latest;
    }
    latest = next(settled, step);
    return latest;
  });
}

/** A trading-signals indicator with one result. Its divisions by zero give 0. */
export function feed<Input>(
  source: Series<Input>,
  indicator: LibraryIndicator<NoInfer<Input>, number>,
): Series {
  return shared(step => {
    const input = source(step);
    const result = Number.isNaN(input)
      ? null
      : indicator.update(input, step.replace);
    if (result === null) {
      return NaN;
    }
    return Number.isFinite(result) ? result : 0;
  });
}

/** A trading-signals indicator with several results, each picked by its name. */
export function feedMany<Input, Field extends string>(
  source: Series<Input>,
  indicator: LibraryIndicator<NoInfer<Input>, Record<Field, number>>,
): (field: Field) => Series {
  const results = shared(step => indicator.update(source(step), step.replace));
  return field => step => results(step)?.[field] ?? NaN;
}
