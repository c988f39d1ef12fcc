import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/theme/scale';

interface ActionPairProps {
  micLabel: string;
  onMic: () => unknown;
  mainLabel: string;
  onMain: () => unknown;
  isMainDisabled?: boolean;
}

/** Talk some more, or go on. With large text the two stack. */
export function ActionPair({
  micLabel,
  onMic,
  mainLabel,
  onMain,
  isMainDisabled,
}: ActionPairProps): ReactElement {
  return (
    <View style={styles.pair}>
      <Button variant="quiet" icon="mic-outline" label={micLabel} onPress={onMic} style={styles.mic} />
      <Button label={mainLabel} disabled={isMainDisabled} onPress={onMain} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  mic: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 8, maxWidth: '100%' },
});
