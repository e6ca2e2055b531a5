import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Loading from './Loading';

export const LaunchedContext = createContext(true);

type Props = {
  /** Shows nothing meanwhile. */
  quiet?: boolean;
  children: ReactNode;
};

/** The first screen shows before the lists and notes are read. Whatever could change them waits here. */
export default function OnceLaunched({ quiet, children }: Props): ReactNode {
  if (use(LaunchedContext)) {
    return children;
  }
  return quiet ? null : (
    <View style={styles.waiting}>
      <Loading label="Opening your lists and notes" />
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center' },
});
