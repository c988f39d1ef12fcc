import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useInks } from '@/hooks/usePalette';
import { textStyle } from '@/lib/text-style';
import type { ColorName } from '@/theme/palette';
import { fontFamily, typeScale, type TextVariant } from '@/theme/scale';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const font = (strong ? strongFonts : regularFonts)[variant];
  return <NativeText {...props} style={[font, useInks()[color], centered && styles.centered, style]} />;
}

/** Made once: a style written inline is worked out again each time that it is drawn. */
function fontsOf(family: string): Record<string, TextStyle> {
  const variants = Object.keys(typeScale) as TextVariant[];
  return StyleSheet.create(Object.fromEntries(variants.map((each) => [each, textStyle(each, family)])));
}

const regularFonts = fontsOf(fontFamily.regular);
const strongFonts = fontsOf(fontFamily.strong);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
