import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Level } from '../../domain/fibonacci';
import { plainPrice } from '../../domain/format';
import { layouts, space, TAP_TARGET } from '../../theme';
import Chip from '../common/Chip';
import TextField from '../common/TextField';

type Props = {
  label: string;
  value: string;
  error?: string;
  levels: Level[];
  decimals: number;
  onChange: (text: string) => void;
};

/** A price to type, or to take from a level. */
export default function PlanPriceField({
  label,
  value,
  error,
  levels,
  decimals,
  onChange,
}: Props): ReactElement {
  return (
    <View>
      <TextField
        label={label}
        inputMode="decimal"
        selectTextOnFocus
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layouts.row, styles.chips]}
      >
        {levels.map(({ ratio, price }) => (
          <Chip
            key={ratio}
            label={String(ratio)}
            aria-label={`${label} at ${ratio}`}
            active={value === plainPrice(price, decimals)}
            onPress={() => onChange(plainPrice(price, decimals))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.xs, minHeight: TAP_TARGET },
});
