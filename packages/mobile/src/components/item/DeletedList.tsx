import { dayOfMoment, LIMITS } from '@organizer/shared';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '@/components/common/Blank';
import { RowContent, TYPE_ICONS } from '@/components/common/RowContent';
import { Button } from '@/components/ui/Button';
import { CardRow } from '@/components/ui/CardRow';
import { useItemActions } from '@/hooks/mutations/useItemActions';
import { useDeletedItems } from '@/hooks/queries/useDeletedItems';
import { useProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useNow';
import { formatNearDay } from '@/lib/format-time';
import { size, space } from '@/theme/scale';

export function DeletedList(): ReactElement {
  const items = useDeletedItems();
  const { restoreItem } = useItemActions();
  const { homeZone } = useProfile();
  const today = useToday();
  if (items.length === 0) {
    return (
      <Blank title="Nothing here" hint={`What you delete can be restored for ${LIMITS.restoreDays} days.`} />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === items.length - 1} style={styles.row}>
          <View style={styles.words}>
            <RowContent
              icon={TYPE_ICONS[item.type]}
              title={item.title}
              detail={formatNearDay(dayOfMoment(item.deletedAt, homeZone), today)}
            />
          </View>
          <Button
            variant="link"
            label="Restore"
            aria-label={`Restore ${item.title}`}
            onPress={() => restoreItem(item)}
          />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: size.row + space.xl },
  row: { flexDirection: 'row', paddingRight: space.lg },
  words: { flex: 1 },
});
