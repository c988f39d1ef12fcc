import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LineWords } from '@/components/ui/LineWords';
import { SwitchMark } from '@/components/ui/SwitchMark';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/hooks/usePalette';
import { size, space } from '@/theme/scale';

interface SettingLineProps {
  label: string;
  icon: IconName;
  /** The present value or state. */
  detail?: string;
  /** Left out for a line that only reports. */
  onPress?: () => unknown;
  /** Given for a line that switches something on and off. */
  isOn?: boolean;
}

export function SettingLine({ label, icon, detail, onPress, isOn }: SettingLineProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} />
      <LineWords label={label} detail={detail} />
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Tap
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.line}
    >
      {content}
      {isOn === undefined ? (
        <Icon name="chevron-forward" size={18} color="thirdText" />
      ) : (
        <SwitchMark isOn={isOn} />
      )}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
