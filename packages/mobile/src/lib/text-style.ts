import type { TextStyle } from 'react-native';
import { typeScale, type TextVariant } from '@/theme/scale';

/** Phones scale these points by the user's text size themselves. */
export function textStyle(variant: TextVariant, fontFamily: string): TextStyle {
  return { ...typeScale[variant], fontFamily };
}
