import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner } from '../../theme';

type Props = { color: string };

export default function ColorTag({ color }: Props): ReactElement {
  return (
    <View testID="color-tag" style={[styles.tag, { backgroundColor: color }]} />
  );
}

const styles = StyleSheet.create({
  tag: { width: 12, height: 12, borderRadius: corner.round },
});
