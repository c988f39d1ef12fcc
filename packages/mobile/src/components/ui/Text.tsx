import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { textStyle } from '@/lib/text-style';
import type { ColorName } from '@/theme/palette';
import { fontFamily, type TextVariant } from '@/theme/scale';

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
  const palette = usePalette();
  const font = textStyle(variant, strong ? fontFamily.strong : fontFamily.regular);
  return (
    <NativeText
      {...props}
      style={[font, { color: palette[color] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
