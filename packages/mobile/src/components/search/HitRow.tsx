import { currentOccurrence, timingOf, type Entry, type Item, type SearchHit } from '@organizer/shared';
import { memo, type ReactElement } from 'react';
import { ItemRow } from '@/components/common/ItemRow';
import { RowContent } from '@/components/common/RowContent';
import { Tap } from '@/components/ui/Tap';
import { useListName } from '@/hooks/queries/useItemRow';
import { formatTiming, type Viewpoint } from '@/lib/format-timing';
import { openList } from '@/lib/navigation';

function detailOf(item: Item, viewpoint: Viewpoint): string {
  const upcoming = item.repeat === null ? null : currentOccurrence(item, Date.now(), viewpoint.homeZone);
  return formatTiming(upcoming ?? timingOf(item), viewpoint);
}

function EntryHit({ entry }: { entry: Entry }): ReactElement {
  return (
    <Tap onPress={() => openList(entry.listId)}>
      <RowContent
        icon="basket-outline"
        title={entry.text}
        listName={useListName(entry.listId)}
        isDone={entry.checked}
      />
    </Tap>
  );
}

const PLACES = { title: '', body: 'Found in its note', transcript: 'Found in what you said' };

type HitRowProps = Viewpoint & Pick<SearchHit, 'row' | 'foundIn'>;

export const HitRow = memo(function HitRow({ row, foundIn, ...viewpoint }: HitRowProps): ReactElement {
  if ('text' in row) return <EntryHit entry={row} />;
  return (
    <ItemRow item={row} detail={[detailOf(row, viewpoint), PLACES[foundIn]].filter(Boolean).join(' · ')} />
  );
});
