import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Blank } from '@/components/common/Blank';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { NotSavedCard } from '@/components/sync/NotSavedCard';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Text } from '@/components/ui/Text';
import { copyNotSaved, dismissNotSaved, useNotSaved } from '@/hooks/queries/useNotSaved';
import { space } from '@/theme/scale';

export default function NotSavedScreen(): ReactElement {
  const changes = useNotSaved();
  const [isAsking, setAsking] = useState(false);
  const forAll = changes.length > 1 && (
    <>
      <Button label="Copy all" onPress={() => copyNotSaved(changes)} />
      <Button variant="quiet" label="Dismiss all" onPress={() => setAsking(true)} />
    </>
  );
  return (
    <Screen footer={forAll}>
      <TopBar title="Not saved" />
      {changes.length === 0 ? (
        <Blank title="Nothing left here" hint="If a change can't be saved, its words wait for you here." />
      ) : (
        <FlashList
          data={changes}
          keyExtractor={({ opId }) => opId}
          contentContainerStyle={styles.cards}
          ListHeaderComponent={<Text color="secondText">Your words stay here until you dismiss them.</Text>}
          renderItem={({ item }) => <NotSavedCard change={item} onDismiss={() => dismissNotSaved([item])} />}
        />
      )}
      {isAsking && (
        <Confirm
          title="Dismiss them all?"
          message="Their words are not kept anywhere else."
          action="Dismiss"
          isDestructive
          onConfirm={() => dismissNotSaved(changes)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { paddingHorizontal: space.gutter, paddingVertical: space.sm } });
