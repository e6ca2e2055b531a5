import type { Timeline } from './timeline';

export type Point = { x: number; y: number };

/** A one-point line across the plot, on whole pixels. */
export function rulePath(y: number, width: number): string {
  return `M0 ${Math.floor(y)}.5H${width}`;
}

export function boxPath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${Math.round(x)} ${Math.round(y)}h${Math.round(width)}v${Math.round(height)}H${Math.round(x)}z`;
}

/** A box over each run of pre- or post-market bars. */
export function extendedHoursPath(
  { bars, shown, xOf, width }: Timeline,
  height: number,
): string {
  let path = '';
  for (let index = shown.start; index < shown.end; index++) {
    const first = index;
    while (index < shown.end && bars[index].session !== 'regular') {
      index++;
    }
    if (index > first) {
      const left = xOf(first - 0.5);
      path += boxPath(
        left,
        0,
        Math.min(xOf(index - 0.5), width) - left,
        height,
      );
    }
  }
  return path;
}
