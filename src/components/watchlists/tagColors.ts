import { colors, lineColors } from '../../theme';
import type { Choice } from '../common/choice';

const [blue, orange, purple, teal, pink, silver, lime] = lineColors;

export const TAG_COLORS: Choice<string>[] = [
  { label: 'Blue', value: blue },
  { label: 'Teal', value: teal },
  { label: 'Green', value: colors.up },
  { label: 'Lime', value: lime },
  { label: 'Gold', value: colors.gold },
  { label: 'Orange', value: orange },
  { label: 'Red', value: colors.down },
  { label: 'Pink', value: pink },
  { label: 'Purple', value: purple },
  { label: 'Silver', value: silver },
];
