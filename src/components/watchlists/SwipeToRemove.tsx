import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, layouts, space } from '../../theme';
import Text from '../common/Text';

const FAR_ENOUGH = 112;
const OFF_SCREEN = 1000;
const SLIDE = { duration: 160 };

type Props = {
  onRemove: () => void;
  onSwiping: (swiping: boolean) => void;
  children: ReactNode;
};

/** One gesture and one animated value a row; the library's Swipeable has many of each. */
export default function SwipeToRemove({
  onRemove,
  onSwiping,
  children,
}: Props): ReactElement {
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  function begin(): void {
    setSwiping(true);
    onSwiping(true);
  }

  function finish(remove: boolean): void {
    if (remove) {
      onRemove();
    }
    // The list reuses this row for another symbol.
    offset.set(0);
    setSwiping(false);
    onSwiping(false);
  }

  const swipe = usePanGesture({
    activeOffsetX: -space.md,
    failOffsetX: space.md,
    failOffsetY: [-space.md, space.md],
    onActivate: () => scheduleOnRN(begin),
    onUpdate: event => offset.set(Math.min(0, event.translationX)),
    onDeactivate: event => {
      const remove = !event.canceled && event.translationX < -FAR_ENOUGH;
      offset.set(
        withTiming(remove ? -OFF_SCREEN : 0, SLIDE, () =>
          scheduleOnRN(finish, remove),
        ),
      );
    },
  });

  return (
    <View>
      {swiping && (
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, layouts.row, styles.behind]}
        >
          <Trash size={18} color={colors.onFill} />
          <Text variant="strong" tone="onFill">
            Remove
          </Text>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.front, slide]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    justifyContent: 'flex-end',
    paddingRight: space.lg,
    backgroundColor: colors.down,
  },
  front: { backgroundColor: colors.page },
});
