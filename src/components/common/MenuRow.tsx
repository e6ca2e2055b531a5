import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, layouts, space, type Tone } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

const CHEVRON = <ChevronRight size={18} color={colors.faint} />;

type Props = AccessibilityProps & {
  label: string;
  onPress: () => void;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
  /** Takes the chevron's place; null leaves it empty. */
  trailing?: ReactNode;
};

export default function MenuRow({
  label,
  onPress,
  detail,
  icon: Icon,
  tone,
  trailing = CHEVRON,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={[layouts.row, styles.row]} {...rest}>
      {Icon && <Icon size={20} color={colors[tone ?? 'muted']} />}
      <View style={layouts.fill}>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
