import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardRow } from '@/components/ui/CardRow';
import { Text } from '@/components/ui/Text';
import { copyNotSaved, type NotSaved } from '@/hooks/queries/useNotSaved';
import { space } from '@/theme/scale';

interface NotSavedCardProps {
  change: NotSaved;
  onDismiss: () => unknown;
}

export function NotSavedCard({ change, onDismiss }: NotSavedCardProps): ReactElement {
  const { deed, words, reason } = change;
  const name = words.split('\n')[0]?.slice(0, 60) || deed;
  return (
    <CardRow style={styles.card}>
      <Text variant="detail" color="thirdText">
        {deed}
      </Text>
      {words !== '' && (
        <Text strong selectable>
          {words}
        </Text>
      )}
      <Text variant="detail" color="secondText">
        {reason}
      </Text>
      <View style={styles.actions}>
        {words !== '' && (
          <Button
            variant="link"
            label="Copy"
            aria-label={`Copy ${name}`}
            onPress={() => copyNotSaved([change])}
          />
        )}
        <Button variant="link" label="Dismiss" aria-label={`Dismiss ${name}`} onPress={onDismiss} />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginTop: space.md, paddingTop: space.lg, paddingHorizontal: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.xl },
});
