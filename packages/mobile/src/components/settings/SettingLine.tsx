import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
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
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="thirdText">
            {detail}
          </Text>
        )}
      </View>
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
        <Icon
          name={isOn ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isOn ? 'accent' : 'thirdText'}
        />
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
  words: { flex: 1 },
}));
