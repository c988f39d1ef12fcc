import { timingOf } from '@organizer/shared';
import type { ReactElement } from 'react';
import { ItemRow } from '@/components/common/ItemRow';
import { CardRow } from '@/components/ui/CardRow';
import { useItemActions } from '@/hooks/mutations/useItemActions';
import { useFiledItem } from '@/hooks/queries/useLists';
import { useProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useNow';
import { formatTiming } from '@/lib/format-timing';

interface PrivateItemProps {
  id: string;
  isFirst: boolean;
  isLast: boolean;
}

/** One of the user's own tasks, events or notes, filed under the list. */
export function PrivateItem({ id, ...edges }: PrivateItemProps): ReactElement | null {
  const item = useFiledItem(id);
  const { homeZone } = useProfile();
  const today = useToday();
  const { completeItem, reopenItem } = useItemActions();
  if (!item) return null;
  return (
    <CardRow {...edges}>
      {/* The list's own name on each row would say nothing here. */}
      <ItemRow
        onToggle={() => (item.status === 'done' ? reopenItem(item) : completeItem(item))}
        item={{ ...item, listId: null }}
        detail={formatTiming(timingOf(item), { homeZone, today })}
      />
    </CardRow>
  );
}
