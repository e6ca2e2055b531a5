import type { Definition, Description } from '../types';
import { averages } from './averages';
import { channels } from './channels';
import { line } from './fields';
import { momentum } from './momentum';
import { oscillators } from './oscillators';
import { trend } from './trend';
import { volatility } from './volatility';
import { volumeFlow } from './volume';

const DEFINITIONS = {
  ...averages,
  ...channels,
  ...momentum,
  ...oscillators,
  ...trend,
  ...volatility,
  ...volumeFlow,
};

export type IndicatorId = keyof typeof DEFINITIONS;
export type Indicator = Description & { id: IndicatorId };

export const INDICATORS: Indicator[] = Object.entries<Definition>(
  DEFINITIONS,
).map(([id, definition]) => ({
  id: id as IndicatorId,
  place: 'pane',
  unit: 'number',
  parameters: [],
  lines: [line('value', definition.abbreviation)],
  ...definition,
}));

export function findIndicator(id: string): Indicator | undefined {
  return INDICATORS.find(indicator => indicator.id === id);
}
