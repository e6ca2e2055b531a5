import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Text from './Text';

type Props = { figures: Record<string, string> };

/** Figures under their names, three to a row where they fit. */
export default function FigureGrid({ figures }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {Object.entries(figures).map(([name, figure]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name} ${figure}`}
          style={styles.cell}
        >
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <Text variant="strong">{figure}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { minWidth: '33.3%', paddingRight: space.sm },
});
