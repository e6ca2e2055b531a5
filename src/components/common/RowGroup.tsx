import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { layouts } from '../../theme';
import Card from './Card';

type Props = { children: ReactNode };

/** A card of a few rows, with a rule between them. */
export default function RowGroup({ children }: Props): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && layouts.ruleAbove}>
            {row}
          </View>
        ))}
    </Card>
  );
}
