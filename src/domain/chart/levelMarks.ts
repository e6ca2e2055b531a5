import { GOLDEN_ZONE, isGolden, type Level } from '../fibonacci';
import { formatPrice } from '../format';
import { indexAtTime } from '../ranges';
import type { Swing, SwingEnd } from '../swing';
import { formatBarTime } from '../time';
import { LABEL_HEIGHT, labelWidth, spreadLabels, type Label } from './labels';
import type { Plot } from './paths';
import { isOnScale } from './scale';
import { boxPath, rulePath } from './shapes';
import { clamp } from './viewport';

const INSET = 4;
const ABOVE_LINE = 7;
const BEYOND_RING = 11;
const BEYOND_HANDLE = 17;

type LabelStyle = { decimals: number; withHandles?: boolean };

export type LevelMarks = {
  zone: string;
  goldenRules: string;
  otherRules: string;
  /** The line from end to end, and a ring round each. */
  leg: string;
  rings: string;
  backing: string;
  goldenLabels: Label[];
  otherLabels: Label[];
};

/** Where a swing's end is. It may lie outside the plot. */
export function pointOf(
  { timeline, scale }: Plot,
  swing: Swing,
  end: SwingEnd,
): { x: number; y: number } {
  const bar = swing[`${end}Bar`];
  return {
    x: Math.round(timeline.xOf(indexAtTime(timeline.bars, bar.time))),
    y: Math.round(scale.yOf(bar[end])),
  };
}

function endLabel(
  plot: Plot,
  swing: Swing,
  end: SwingEnd,
  { decimals, withHandles }: LabelStyle,
  levelLabels: Label[],
): Label[] {
  const bar = swing[`${end}Bar`];
  const point = pointOf(plot, swing, end);
  const y =
    point.y +
    (end === 'high' ? -1 : 1) * (withHandles ? BEYOND_HANDLE : BEYOND_RING);
  if (y < LABEL_HEIGHT / 2 || y > plot.scale.bottom - LABEL_HEIGHT / 2) {
    return [];
  }
  const text = `${formatBarTime(bar)} · ${formatPrice(bar[end], decimals)}`;
  const width = labelWidth(text);
  const taken = levelLabels
    .filter(label => Math.abs(label.y - y) < LABEL_HEIGHT)
    .map(label => labelWidth(label.text) + 2 * INSET);
  const x = clamp(
    point.x - width / 2,
    INSET + Math.max(0, ...taken),
    plot.timeline.width - width - INSET,
  );
  return [{ text, x: Math.round(x), y }];
}

function endMarks(plot: Plot, swing: Swing): Pick<LevelMarks, 'leg' | 'rings'> {
  const ends = [
    pointOf(plot, swing, 'low'),
    pointOf(plot, swing, 'high'),
  ].filter(({ x }) => x >= 0 && x <= plot.timeline.width);
  return {
    leg:
      ends.length === 2
        ? `M${ends[0].x} ${ends[0].y}L${ends[1].x} ${ends[1].y}`
        : '',
    rings: ends
      .map(({ x, y }) => `M${x - 4} ${y}a4 4 0 1 0 8 0a4 4 0 1 0 -8 0`)
      .join(''),
  };
}

/** `levels` come highest first. */
export function levelMarksOf(
  plot: Plot,
  swing: Swing,
  levels: Level[],
  style: LabelStyle,
): LevelMarks {
  const { scale, timeline } = plot;
  const shown = levels.filter(level => isOnScale(scale, level.price));
  const rows = spreadLabels(
    shown.map(level => scale.yOf(level.price) - ABOVE_LINE),
    ABOVE_LINE,
    scale.bottom - ABOVE_LINE,
  );
  const labels = shown.map(({ ratio, price }, index) => ({
    x: INSET,
    y: rows[index],
    text: `${ratio} · ${formatPrice(price, style.decimals)}`,
    golden: isGolden(ratio),
    rule: rulePath(scale.yOf(price), timeline.width),
  }));
  const golden = labels.filter(label => label.golden);
  const other = labels.filter(label => !label.golden);
  const [zoneTop, zoneBottom] = levels
    .filter(
      ({ ratio }) => ratio === GOLDEN_ZONE.from || ratio === GOLDEN_ZONE.to,
    )
    .map(level => clamp(scale.yOf(level.price), 0, scale.bottom));

  return {
    zone: boxPath(0, zoneTop, timeline.width, zoneBottom - zoneTop),
    goldenRules: golden.map(label => label.rule).join(''),
    otherRules: other.map(label => label.rule).join(''),
    ...endMarks(plot, swing),
    backing: labels
      .map(({ text, y }) => boxPath(0, y - 6, labelWidth(text) + INSET, 12))
      .join(''),
    goldenLabels: golden,
    otherLabels: [
      ...other,
      ...endLabel(plot, swing, 'high', style, labels),
      ...endLabel(plot, swing, 'low', style, labels),
    ],
  };
}
