import type { ReactElement } from 'react';
import { Text, TSpan, type TextProps } from 'react-native-svg';
import type { Label } from '../../../domain/chart/labels';

const BASELINE = 3.5;

type Props = Pick<TextProps, 'fill' | 'textAnchor' | 'testID'> & {
  labels: Label[];
};

/** Labels of one colour, laid out as one piece of text. */
export default function Labels({ labels, ...text }: Props): ReactElement {
  return (
    <Text {...text}>
      {labels.map((label, index) => (
        <TSpan key={index} x={label.x} y={label.y + BASELINE}>
          {label.text}
        </TSpan>
      ))}
    </Text>
  );
}
