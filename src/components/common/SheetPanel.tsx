import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../../hooks/useBackButton';
import { colors, corner, layouts, space } from '../../theme';
import Deferred from './Deferred';
import RoundButton from './RoundButton';
import Text from './Text';

const RISE = 48;
const DRAG_TO_CLOSE = 80;
const SETTLE = { duration: 140 };

type Props = {
  title: string;
  onClose: () => void;
  inView: boolean;
  /** Full height, for a body that brings its own list and margins. */
  tall?: boolean;
  children: ReactNode;
};

export default function SheetPanel({
  title,
  onClose,
  inView,
  tall,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  const drag = usePanGesture({
    activeOffsetY: space.sm,
    onUpdate: event => drop.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      drop.set(withTiming(0, SETTLE));
      if (event.translationY > DRAG_TO_CLOSE) {
        scheduleOnRN(onClose);
      }
    },
  });
  useEffect(() => drop.set(withTiming(0, SETTLE)), [drop]);
  useBackButton(inView, onClose);

  const safeArea = {
    marginTop: insets.top + space.xl,
    paddingBottom: insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.scrim, !inView && styles.hidden]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        role="none"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, tall && styles.tall, safeArea, slide]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.grabHandle} />
            <View style={[layouts.row, styles.heading]}>
              <Text role="heading" variant="section" style={layouts.fill}>
                {title}
              </Text>
              <RoundButton
                bare
                icon={X}
                tone="muted"
                label="Close"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {tall ? (
          <Deferred>{children}</Deferred>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  hidden: { display: 'none' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  grabHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.faint,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.xs },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
