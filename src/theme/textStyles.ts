import type { TextStyle } from 'react-native';

function face(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  return { fontSize, lineHeight, fontWeight, fontVariant: ['tabular-nums'] };
}

export const textStyles = {
  price: face(30, 36, '700'),
  title: face(22, 28, '600'),
  section: face(16, 22, '600'),
  strong: face(14, 20, '600'),
  body: face(14, 20, '400'),
  label: face(12, 17, '600'),
  caption: face(12, 17, '400'),
};
