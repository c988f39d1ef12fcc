import type { TextProps, TextStyle } from 'react-native';
import { typeScale, type TextVariant } from '@/theme/scale';

// react-native-web takes CSS lengths, which React Native's types do not know.
const rem = (points: number): number => `${points / 16}rem` as unknown as number;

/** In rem, so that text follows the browser's font size as it follows a phone's. */
export function textStyle(variant: TextVariant, fontFamily: string): TextStyle {
  const { fontSize, lineHeight } = typeScale[variant];
  return {
    fontSize: rem(fontSize),
    lineHeight: rem(lineHeight),
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
  };
}

export function growthLimit(variant: TextVariant, factor: number): TextProps {
  const { fontSize } = typeScale[variant];
  return { style: { fontSize: `min(${rem(fontSize)}, ${fontSize * factor}px)` as unknown as number } };
}
