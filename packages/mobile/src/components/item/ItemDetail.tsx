import type { Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BannerBar } from '@/components/common/BannerBar';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { Button } from '@/components/ui/Button';
import { CardRow } from '@/components/ui/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { useItemActions } from '@/hooks/mutations/useItemActions';
import { goBack } from '@/lib/navigation';
import { size, space } from '@/theme/scale';
import { ItemSchedule } from './ItemSchedule';
import { ItemSource } from './ItemSource';
import { ItemBody, ItemTitle } from './ItemWords';
import { SyncBadge } from './SyncBadge';

/** Every edit is saved as it is made, so there is no Save. */
export function ItemDetail({ item, onLeave }: { item: Item; onLeave: () => void }): ReactElement {
  const { completeItem, reopenItem, deleteItem } = useItemActions();
  const andLeave = (action: (item: Item) => unknown) => (): void => {
    onLeave();
    action(item);
    goBack();
  };
  const footer =
    item.status === 'open' ? (
      <Button icon="checkmark" label="Mark done" onPress={andLeave(completeItem)} />
    ) : (
      <Button
        variant="quiet"
        icon="arrow-undo-outline"
        label="Mark not done"
        onPress={() => reopenItem(item)}
      />
    );
  return (
    <Screen footer={footer}>
      <TopBar>
        <SyncBadge item={item} />
        <IconButton icon="trash-outline" label="Delete" onPress={andLeave(deleteItem)} />
      </TopBar>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View>
          <CardRow isLast={false} style={styles.main}>
            <ItemTitle item={item} />
            <ItemSchedule item={item} />
          </CardRow>
          <CardRow isFirst={false} style={styles.details}>
            <ItemBody item={item} />
          </CardRow>
          <BannerBar />
        </View>
        <ItemSource item={item} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.xl,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: size.row + space.lg,
  },
  main: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  details: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
