import {
  AISLE_LABELS,
  entryFieldsSchema,
  noTiming,
  type Entry,
  type List,
  type Timing,
} from '@organizer/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { DateSheet } from '@/components/editors/DateSheet';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import {
  moveToAisle,
  moveToList,
  remindOf,
  removeEntries,
  reorder,
  rewordEntry,
} from '@/hooks/mutations/entry-actions';
import { aisleOfEntry, aislesOf, useLists } from '@/hooks/queries/useLists';
import { useProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useNow';
import { formatTiming } from '@/lib/format-timing';
import { KINDS } from './kinds';
import { useTextPage } from './useTextPage';

interface EntrySheetProps {
  entry: Entry;
  list: List;
  /** The entries that it can be moved among. */
  neighbours: Entry[];
  onClose: () => void;
}

/** What can be done with one entry. */
export function EntrySheet({ entry, list, neighbours, onClose }: EntrySheetProps): ReactElement {
  const [page, setPage] = useState<'menu' | 'text' | 'aisle' | 'list' | 'remind'>('menu');
  const { homeZone } = useProfile();
  const today = useToday();
  const otherLists = useLists().filter(({ id }) => id !== list.id);
  const rewording = useTextPage({
    label: 'Entry',
    text: entry.text,
    schema: entryFieldsSchema.shape.text,
    onSave: (text) => rewordEntry(entry, text),
    onClose,
  });
  const place = neighbours.findIndex(({ id }) => id === entry.id);
  const aisle = aisleOfEntry(entry);
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };

  if (page === 'remind') {
    const remind = (timing: Timing): void => {
      onClose();
      remindOf(entry, timing, formatTiming(timing, { homeZone, today }));
    };
    return <DateSheet type="task" timing={noTiming(homeZone)} onChoose={remind} onClose={onClose} />;
  }
  const pages: Record<typeof page, ReactNode> = {
    menu: (
      <>
        <Choice icon="create-outline" label="Edit" onPress={() => setPage('text')} />
        {list.kind === 'grocery' && (
          <Choice
            icon="storefront-outline"
            label="Move to another aisle"
            detail={AISLE_LABELS[aisle]}
            onPress={() => setPage('aisle')}
          />
        )}
        {place > 0 && (
          <Choice
            icon="arrow-up"
            label="Move up"
            onPress={closing(() => reorder(neighbours, place, place - 1))}
          />
        )}
        {place >= 0 && place < neighbours.length - 1 && (
          <Choice
            icon="arrow-down"
            label="Move down"
            onPress={closing(() => reorder(neighbours, place, place + 1))}
          />
        )}
        {otherLists.length > 0 && (
          <Choice icon="arrow-redo-outline" label="Move to another list" onPress={() => setPage('list')} />
        )}
        <Choice icon="notifications-outline" label="Remind me" onPress={() => setPage('remind')} />
        <Choice
          icon="trash-outline"
          label="Remove"
          onPress={closing(() => removeEntries([entry], `${entry.text} removed`))}
        />
      </>
    ),
    text: rewording.page,
    aisle: aislesOf(list).map((each) => (
      <Choice
        key={each}
        label={AISLE_LABELS[each]}
        isChosen={each === aisle}
        onPress={closing(() => moveToAisle(entry, each))}
      />
    )),
    list: otherLists.map((other) => (
      <Choice
        key={other.id}
        icon={KINDS[other.kind].icon}
        label={other.name}
        onPress={closing(() => moveToList(entry, other))}
      />
    )),
  };
  return (
    <Sheet title={entry.text} onClose={rewording.close}>
      {pages[page]}
    </Sheet>
  );
}
