import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { LineWords } from './LineWords';
import { Tap } from './Tap';

interface ChoiceProps {
  label: string;
  onPress: () => unknown;
  detail?: string;
  icon?: IconName;
  /** Given for one of several values; left out for an action. */
  isChosen?: boolean;
}

/** One line of a sheet or a settings group. */
export function Choice({ label, onPress, detail, icon, isChosen }: ChoiceProps): ReactElement {
  return (
    <Tap
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <LineWords label={label} detail={detail} />
      {isChosen && <Icon name="checkmark" color="accent" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingVertical: space.sm,
  },
});
