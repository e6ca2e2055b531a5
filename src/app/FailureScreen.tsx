import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import { colors, space } from '../theme';

type Props = ComponentProps<typeof EmptyState>;

/** Needs no provider, so it can show when nothing else does. */
export default function FailureScreen(props: Props): ReactElement {
  return (
    <View role="alert" style={styles.page}>
      <EmptyState icon={TriangleAlert} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.page,
  },
});
