import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, textStyles, type Tone } from '../../theme';

type Props = TextProps & { variant?: keyof typeof textStyles; tone?: Tone };

export default function Text({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText style={[variants[variant], tones[tone], style]} {...rest} />
  );
}

const variants = StyleSheet.create(textStyles);
const tones = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
