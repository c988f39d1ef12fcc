import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useInks } from '@/hooks/usePalette';
import type { ColorName } from '@/theme/palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control around it carries the name. Its font is loaded before the first screen. */
export function Icon({ name, size = 22, color = 'secondText' }: IconProps): ReactElement {
  const style = [styles.glyph, useInks()[color], { fontSize: size }];
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
