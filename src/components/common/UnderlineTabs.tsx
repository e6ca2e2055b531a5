import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { colors, corner, space, TAP_TARGET } from '../../theme';
import type { ChoiceProps } from './choice';
import Text from './Text';
import Touchable from './Touchable';

export default function UnderlineTabs<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - 3.5 * TAP_TARGET),
      animated: false,
    });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="tablist"
      aria-label={label}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            aria-selected={chosen}
            onLayout={chosen ? reveal : undefined}
            onPress={() => onChange(choice.value)}
            style={styles.tab}
          >
            <Text variant="strong" tone={chosen ? 'text' : 'muted'}>
              {choice.label}
            </Text>
            {chosen && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  underline: {
    position: 'absolute',
    bottom: space.xs,
    width: 18,
    height: 2,
    borderRadius: corner.sm,
    backgroundColor: colors.gold,
  },
});
