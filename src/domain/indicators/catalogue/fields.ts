import type { Definition, Line, LineStyle, Parameter } from '../types';

const LONGEST_PERIOD = 500;

/** A window, which forgets all that came before it. */
export function period(initial: number, label = 'Period', min = 2): Parameter {
  return { label, initial, min, max: LONGEST_PERIOD, step: 1, warmUp: 1 };
}

// After these many periods, an average's seed weighs under a ten-thousandth.
export function emaPeriod(...window: Parameters<typeof period>): Parameter {
  return { ...period(...window), warmUp: 6 };
}

export function wilderPeriod(...window: Parameters<typeof period>): Parameter {
  return { ...period(...window), warmUp: 11 };
}

export function factor(
  initial: number,
  label: string,
  limits = { min: 0.1, max: 10, step: 0.1 },
): Parameter {
  return { label, initial, ...limits, warmUp: 0 };
}

export function ascending(...parameters: Parameter[]): Parameter[] {
  return parameters.map((parameter, index) => ({
    ...parameter,
    exceedsPrevious: index > 0,
  }));
}

export function line(
  name: string,
  label: string,
  style: LineStyle = 'line',
): Line {
  return { name, label, style };
}

export const SIGNAL = line('signal', 'Signal');

type Traits = Partial<Pick<Definition, 'place' | 'unit' | 'guides' | 'bounds'>>;

export const OVERLAY: Traits = { place: 'overlay', unit: 'price' };
export const AROUND_ZERO: Traits = { guides: [0] };

export function zeroToHundred(...guides: number[]): Traits {
  return { bounds: [0, 100], guides };
}
