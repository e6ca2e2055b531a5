import { useNavigation } from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNote } from '../../hooks/notes/useNote';
import { layouts, space } from '../../theme';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Text from '../common/Text';
import QuoteFigures from '../quotes/QuoteFigures';

type Props = { symbol: string; onRemove: () => void };

export default function WatchRowDetails({
  symbol,
  onRemove,
}: Props): ReactElement {
  const navigation = useNavigation();
  const note = useNote(symbol);
  return (
    <Card style={styles.card}>
      <QuoteFigures symbol={symbol} />
      {note && (
        <Text tone="muted" numberOfLines={2}>
          {note.body}
        </Text>
      )}
      <View style={layouts.wrap}>
        <Chip
          icon={StickyNote}
          label="Note"
          aria-label={`Note on ${symbol}`}
          onPress={() => navigation.navigate('Note', { symbol })}
        />
        <Chip
          icon={Trash}
          label="Remove"
          aria-label={`Remove ${symbol}`}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingBottom: space.sm,
  },
});
