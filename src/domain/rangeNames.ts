import { rangeSchema, type Range } from '../../contracts/chart';
import { countOf } from './format';

const UNITS: Record<string, string> = { D: 'day', M: 'month', Y: 'year' };
const NAMES: Partial<Record<Range, string>> = {
  YTD: 'Year to date',
  MAX: 'All history',
};

export const RANGE_CHOICES = rangeSchema.options.map(range => ({
  value: range,
  label: NAMES[range] ?? countOf(Number(range[0]), UNITS[range[1]]),
}));
