import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export default function Mark(): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../assets/mark.png')}
      style={styles.mark}
    />
  );
}

const styles = StyleSheet.create({ mark: { width: 56, height: 56 } });
