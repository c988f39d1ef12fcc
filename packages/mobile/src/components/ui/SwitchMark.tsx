import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <Icon
      name={isOn ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isOn ? 'accent' : 'thirdText'}
    />
  );
}
