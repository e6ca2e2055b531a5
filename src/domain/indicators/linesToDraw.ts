import type { Indicator } from './catalogue';
import type { IndicatorLines, LineStyle } from './types';

export type DrawnLine = {
  label: string;
  style: LineStyle;
  values: (number | null)[];
};

/** Puts each value at the bar where it is drawn. Crop after this, not before. */
export function linesToDraw(
  indicator: Indicator,
  parameters: readonly number[],
  lines: IndicatorLines,
): DrawnLine[] {
  return indicator.lines.map(({ name, label, style, shift }) => {
    const stored = lines[name];
    const bars = shift?.(parameters);
    const values = bars
      ? stored.map((_, index) => stored[index - bars] ?? null)
      : stored;
    return { label, style, values };
  });
}
