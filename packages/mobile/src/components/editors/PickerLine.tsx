import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { usePalette, useScheme } from '@/hooks/usePalette';
import type { SystemPickerProps } from '@/lib/picker-props';
import { SystemPicker } from '@/lib/system-picker';
import { size, space } from '@/theme/scale';

/** A label and the platform's own date or time picker. */
export function PickerLine(props: Omit<SystemPickerProps, 'palette' | 'scheme'>): ReactElement {
  return (
    <View style={styles.line}>
      <Text aria-hidden>{props.label}</Text>
      <SystemPicker {...props} palette={usePalette()} scheme={useScheme()} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    minHeight: size.row,
  },
});
