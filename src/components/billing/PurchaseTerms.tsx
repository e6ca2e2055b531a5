import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, layouts } from '../../theme';
import Card from '../common/Card';
import Text from '../common/Text';

const TERMS = [
  'One payment, with no subscription.',
  'No account needed. Sign in to have it on all your phones.',
  'Levels, indicators, notes and sync are free either way.',
];

export default function PurchaseTerms(): ReactElement {
  return (
    // A keyboard has nothing else on this page to scroll by.
    <Card tabIndex={0}>
      {TERMS.map(term => (
        <View key={term} style={layouts.row}>
          <Check size={18} color={colors.gold} />
          <Text tone="muted" style={layouts.fill}>
            {term}
          </Text>
        </View>
      ))}
    </Card>
  );
}
