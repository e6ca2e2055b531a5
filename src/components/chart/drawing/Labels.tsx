import { memo, type ReactElement } from 'react';
import { Text, TSpan } from 'react-native-svg';
import type { Label } from '../../../domain/chart/labels';

const BASELINE = 3.5;

type Props = { labels: Label[]; fill: string; testID?: string };

function looksTheSame(before: Props, after: Props): boolean {
  return (
    before.fill === after.fill &&
    before.labels.length === after.labels.length &&
    before.labels.every(({ text, x, y }, index) => {
      const next = after.labels[index];
      return text === next.text && x === next.x && y === next.y;
    })
  );
}

/** Labels of one colour that move together, laid out as one piece of text. */
export default memo(function Labels({
  labels: [first, ...others],
  ...text
}: Props): ReactElement | undefined {
  return (
    first && (
      <Text x={first.x} y={first.y + BASELINE} {...text}>
        {first.text}
        {others.map((label, index) => (
          <TSpan key={index} x={label.x} y={label.y + BASELINE}>
            {label.text}
          </TSpan>
        ))}
      </Text>
    )
  );
}, looksTheSame);
