import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scale';

export function PrivacyNote(): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="lock-closed-outline" size={18} color="thirdText" />
      <Text variant="detail" color="thirdText" style={styles.words}>
        Your tasks, events and notes stay private, even when filed under this list. To share a task, add it to
        the list as an entry.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: space.sm }, words: { flex: 1 } });
