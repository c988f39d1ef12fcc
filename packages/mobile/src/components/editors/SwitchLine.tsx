import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/theme/scale';

interface SwitchLineProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchLine({ label, detail, isOn, onChange }: SwitchLineProps): ReactElement {
  return (
    <Tap role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.line}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="thirdText">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={isOn ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isOn ? 'accent' : 'thirdText'}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
