import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { colors, TAP_TARGET } from '../../theme';

/** Picks its row up at a touch. Screen readers get Move up and Move down instead. */
export default function DragHandle(): ReactElement {
  const pickUp = useReorderableDrag();
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={pickUp}
      style={styles.handle}
    >
      <GripVertical size={20} color={colors.faint} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TAP_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
