import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useTrends } from '../../hooks/feed/useTrends';
import { layouts, space } from '../../theme';
import Chip from '../common/Chip';
import Text from '../common/Text';

type Props = { keyword: string; onPick: (keyword: string) => void };

export default function Trends({
  keyword,
  onPick,
}: Props): ReactElement | null {
  const topics = useTrends().map(tag => `#${tag}`);
  return topics.length > 0 ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layouts.row, layouts.margins]}
    >
      <Text role="heading" variant="label" tone="muted">
        Trending
      </Text>
      {topics.map(topic => (
        <Chip
          key={topic}
          label={topic}
          active={topic.toLowerCase() === keyword.toLowerCase()}
          onPress={() => {
            Keyboard.dismiss();
            onPick(topic);
          }}
        />
      ))}
    </ScrollView>
  ) : null;
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -space.lg } });
