import { GOLDEN_ZONE, isGolden, type Level } from '../fibonacci';
import { formatPrice } from '../format';
import { indexAtTime } from '../ranges';
import type { Swing, SwingEnd } from '../swing';
import { formatBarTime } from '../time';
import { LABEL_HEIGHT, labelWidth, spreadLabels, type Label } from './labels';
import type { Plot } from './paths';
import { isOnScale } from './scale';
import { boxPath, rulePath, type Point } from './shapes';
import { clamp } from './viewport';

const INSET = 4;
const ABOVE_LINE = 7;
const BEYOND_RING = 11;
const BEYOND_HANDLE = 17;
/** A swing that ends this far left would lie under the levels' labels. */
const LEFT_SHARE = 0.3;

type LabelStyle = { decimals: number; withHandles?: boolean };
type SizedLabel = Label & { width: number };

export type LevelMarks = {
  zone: string;
  /** The golden levels, and a ring round each end of the swing. */
  goldenLines: string;
  /** The other levels, and the line from end to end. */
  otherLines: string;
  backing: string;
  goldenLabels: SizedLabel[];
  otherLabels: SizedLabel[];
  endLabels: SizedLabel[];
};

/** Where a swing's end is. It may lie outside the plot. */
export function pointOf(
  { timeline, scale }: Plot,
  swing: Swing,
  end: SwingEnd,
): Point {
  const bar = swing[`${end}Bar`];
  return {
    x: Math.round(timeline.xOf(indexAtTime(timeline.bars, bar.time))),
    y: Math.round(scale.yOf(bar[end])),
  };
}

function endText(swing: Swing, end: SwingEnd, decimals: number): string {
  const bar = swing[`${end}Bar`];
  return `${formatBarTime(bar)} · ${formatPrice(bar[end], decimals)}`;
}

function endLabel(
  plot: Plot,
  swing: Swing,
  end: SwingEnd,
  style: LabelStyle,
  levelLabels: SizedLabel[],
): SizedLabel[] {
  const point = pointOf(plot, swing, end);
  const y =
    point.y +
    (end === 'high' ? -1 : 1) *
      (style.withHandles ? BEYOND_HANDLE : BEYOND_RING);
  if (y < LABEL_HEIGHT / 2 || y > plot.scale.bottom - LABEL_HEIGHT / 2) {
    return [];
  }
  const text = endText(swing, end, style.decimals);
  const width = labelWidth(text);
  const taken = levelLabels
    .filter(label => Math.abs(label.y - y) < LABEL_HEIGHT)
    .map(label => label.x + label.width + INSET);
  const x = clamp(
    point.x - width / 2,
    INSET + Math.max(0, ...taken),
    plot.timeline.width - width,
  );
  return [{ text, x: Math.round(x), y, width }];
}

/** `levels` come highest first. */
export function levelMarksOf(
  plot: Plot,
  swing: Swing,
  levels: Level[],
  style: LabelStyle,
): LevelMarks {
  const {
    scale,
    timeline: { width },
  } = plot;
  const ends = [
    pointOf(plot, swing, 'low'),
    pointOf(plot, swing, 'high'),
  ].filter(({ x }) => x >= 0 && x <= width);

  const shown = levels.filter(level => isOnScale(scale, level.price));
  const rows = spreadLabels(
    shown.map(level => scale.yOf(level.price) - ABOVE_LINE),
    ABOVE_LINE,
    scale.bottom - ABOVE_LINE,
  );
  const texts = shown.map(
    ({ ratio, price }) => `${ratio} · ${formatPrice(price, style.decimals)}`,
  );
  const widest = Math.max(...texts.map(labelWidth));
  // An end's label may have to stand to the right of a level's.
  const rightmost =
    width -
    widest -
    2 * INSET -
    Math.max(
      ...(['low', 'high'] as const).map(end =>
        labelWidth(endText(swing, end, style.decimals)),
      ),
    );
  const swingIsAtLeft =
    ends.length === 2 && ends.every(({ x }) => x < LEFT_SHARE * width);
  const labels = shown.map(({ ratio, price }, index) => {
    const y = rows[index];
    const inTheWay = ends.filter(
      end =>
        swingIsAtLeft ||
        (end.x < widest + BEYOND_RING && Math.abs(end.y - y) < LABEL_HEIGHT),
    );
    const clear = Math.max(
      INSET,
      ...inTheWay.map(({ x }) => x + BEYOND_HANDLE),
    );
    return {
      text: texts[index],
      x: clear <= rightmost ? clear : INSET,
      y,
      width: labelWidth(texts[index]),
      golden: isGolden(ratio),
      rule: rulePath(scale.yOf(price), width),
    };
  });
  const golden = labels.filter(label => label.golden);
  const other = labels.filter(label => !label.golden);
  const endLabels = [
    ...endLabel(plot, swing, 'high', style, labels),
    ...endLabel(plot, swing, 'low', style, labels),
  ];

  const [zoneTop, zoneBottom] = levels
    .filter(
      ({ ratio }) => ratio === GOLDEN_ZONE.from || ratio === GOLDEN_ZONE.to,
    )
    .map(level => clamp(scale.yOf(level.price), 0, scale.bottom));
  const rings = ends
    .map(({ x, y }) => `M${x - 4} ${y}a4 4 0 1 0 8 0a4 4 0 1 0 -8 0`)
    .join('');
  const leg =
    ends.length === 2
      ? `M${ends[0].x} ${ends[0].y}L${ends[1].x} ${ends[1].y}`
      : '';

  return {
    zone: boxPath(0, zoneTop, width, zoneBottom - zoneTop),
    goldenLines: golden.map(label => label.rule).join('') + rings,
    otherLines: other.map(label => label.rule).join('') + leg,
    backing: [...labels, ...endLabels]
      .map(label => boxPath(label.x - 3, label.y - 6, label.width + 3, 12))
      .join(''),
    goldenLabels: golden,
    otherLabels: other,
    endLabels,
  };
}
