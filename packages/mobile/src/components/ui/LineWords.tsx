import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A line's label with its quiet detail below. It takes the room that the line's icons leave. */
export function LineWords({ label, detail }: { label: string; detail?: string }): ReactElement {
  return (
    <View style={styles.words}>
      <Text>{label}</Text>
      {detail !== undefined && (
        <Text variant="detail" color="thirdText">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
