import type { ComponentProps, ReactElement, ReactNode } from 'react';
import ChartDrawing from './drawing/ChartDrawing';
import {
  useChartLayout,
  useFrame,
  type ChartLayout,
} from './drawing/useChartLayout';

type Props = Omit<ComponentProps<typeof ChartDrawing>, 'layout'> & {
  width: number;
  height: number;
  /** Laid over the drawing. */
  children?: (layout: ChartLayout) => ReactNode;
};

/** A chart of a whole range, at a given size. */
export default function PriceChart({
  width,
  height,
  children,
  ...drawing
}: Props): ReactElement {
  const layout = useChartLayout(
    drawing.content,
    useFrame(drawing.content, width, height),
  );
  return (
    <>
      <ChartDrawing {...drawing} layout={layout} />
      {children?.(layout)}
    </>
  );
}
