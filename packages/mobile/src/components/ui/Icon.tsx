import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/theme/palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 22, color = 'secondText' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
