import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { TapProps } from '@/components/ui/Tap';
import { space } from '@/theme/scale';

export function DoneButton(props: TapProps): ReactElement {
  return <Button {...props} label="Done" style={styles.button} />;
}

const styles = StyleSheet.create({ button: { marginTop: space.md } });
