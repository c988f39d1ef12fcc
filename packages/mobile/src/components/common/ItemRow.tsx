import type { Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { useIsPending, useListName } from '@/hooks/queries/useItemRow';
import { openItem } from '@/lib/navigation';
import { size } from '@/theme/scale';
import { ROW_ICON_SIZE, RowContent, TYPE_ICONS } from './RowContent';

interface ItemRowProps {
  item: Item;
  /** The second line, usually from `formatTiming`. */
  detail: string;
  isDone?: boolean;
  /** Makes a task's circle a checkbox. */
  onToggle?: () => void;
}

/** A stored item, which opens on a tap. It goes inside a `CardRow`. */
export function ItemRow({
  item,
  detail,
  isDone = item.status === 'done',
  onToggle,
}: ItemRowProps): ReactElement {
  const listName = useListName(item.listId);
  const isPending = useIsPending(item);
  const icon = isDone ? 'checkmark-circle' : TYPE_ICONS[item.type];
  const isCheckbox = onToggle !== undefined && (item.type === 'task' || isDone);
  return (
    <View style={styles.row}>
      {isCheckbox && (
        <Tap
          role="checkbox"
          aria-checked={isDone}
          aria-label={item.title}
          onPress={onToggle}
          style={styles.box}
        >
          <Icon name={icon} size={ROW_ICON_SIZE} color={isDone ? 'accent' : 'secondText'} />
        </Tap>
      )}
      <Tap onPress={() => openItem(item.id)} style={styles.opener}>
        <RowContent
          icon={isCheckbox ? undefined : icon}
          title={item.title}
          detail={detail}
          listName={listName}
          isPending={isPending}
          isDone={isDone}
        />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  box: { width: size.row, alignItems: 'center', justifyContent: 'center' },
  opener: { flex: 1 },
});
