import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LineWords } from '@/components/ui/LineWords';
import { SwitchMark } from '@/components/ui/SwitchMark';
import { Tap } from '@/components/ui/Tap';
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
      <LineWords label={label} detail={detail} />
      <SwitchMark isOn={isOn} />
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
});
