import type { TextProps, TextStyle } from 'react-native';
import { typeScale, type TextVariant } from '@/theme/scale';

/** Phones scale these points by the user's text size themselves. */
export function textStyle(variant: TextVariant, fontFamily: string): TextStyle {
  return { ...typeScale[variant], fontFamily };
}

/** For text that follows the user's text size only up to `factor` times its own. */
export function growthLimit(_variant: TextVariant, factor: number): TextProps {
  return { maxFontSizeMultiplier: factor };
}
