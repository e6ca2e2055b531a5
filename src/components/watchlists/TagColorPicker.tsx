import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corner, space } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { TAG_COLORS } from './tagColors';

type Props = { value: string; onChange: (color: string) => void };

export default function TagColorPicker({
  value,
  onChange,
}: Props): ReactElement {
  return (
    <View>
      <Text aria-hidden variant="label" tone="muted">
        Tag colour
      </Text>
      <View role="radiogroup" aria-label="Tag colour" style={styles.swatches}>
        {TAG_COLORS.map(({ label, value: color }) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.centred, styles.target]}
          >
            <View
              style={[
                styles.centred,
                styles.swatch,
                { backgroundColor: color },
              ]}
            >
              {color === value && (
                <Check size={18} strokeWidth={3} color={colors.onFill} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginTop: space.xs },
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: '20%' },
  swatch: { width: 32, height: 32, borderRadius: corner.round },
});
