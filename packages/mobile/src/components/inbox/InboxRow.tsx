import { shownTiming, toWall, type Item } from '@organizer/shared';
import { memo, useCallback, type ReactElement } from 'react';
import { ItemRow } from '@/components/common/ItemRow';
import { useItemActions } from '@/hooks/mutations/useItemActions';
import { useProfile } from '@/hooks/queries/useProfile';
import { formatTiming } from '@/lib/format-timing';
import { SwipeRow } from './SwipeRow';

interface InboxRowProps {
  item: Item;
  isDone: boolean;
  now: number;
  onToggle: (item: Item) => void;
}

export const InboxRow = memo(function InboxRow({ item, isDone, now, onToggle }: InboxRowProps): ReactElement {
  const { deleteItem } = useItemActions();
  const { homeZone } = useProfile();
  const today = toWall(now, homeZone).day;
  const detail = formatTiming(shownTiming(item, now, homeZone), { homeZone, today, namedDay: today });
  const toggle = useCallback(() => onToggle(item), [onToggle, item]);
  const remove = useCallback(() => deleteItem(item), [deleteItem, item]);
  return (
    <SwipeRow doneLabel={isDone ? 'Not done' : 'Done'} onDone={toggle} onDelete={remove}>
      <ItemRow item={item} detail={detail} isDone={isDone} onToggle={toggle} />
    </SwipeRow>
  );
});
