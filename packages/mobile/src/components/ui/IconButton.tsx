import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface IconButtonProps extends TapProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Tap {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
