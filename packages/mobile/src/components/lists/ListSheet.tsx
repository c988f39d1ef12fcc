import { listFieldsSchema, type List } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import {
  clearTicked,
  deleteList,
  renameList,
  sendAsText,
  sendSpeechTo,
} from '@/hooks/mutations/list-actions';
import { useEntryCounts, useSpeechListId } from '@/hooks/queries/useLists';
import { useProfile } from '@/hooks/queries/useProfile';
import { goBack } from '@/lib/navigation';
import { AisleOrder } from './AisleOrder';
import { useTextPage } from './useTextPage';

interface ListSheetProps {
  list: List;
  onEditEntries: () => void;
  onClose: () => void;
}

/** What can be done with the whole list. */
export function ListSheet({ list, onEditEntries, onClose }: ListSheetProps): ReactElement {
  const [page, setPage] = useState<'menu' | 'name' | 'aisles'>('menu');
  const { id: userId, groceryListId } = useProfile();
  const takesSpeech = useSpeechListId() === list.id;
  const { open, ticked } = useEntryCounts(list.id);
  const renaming = useTextPage({
    label: 'List name',
    text: list.name,
    schema: listFieldsSchema.shape.name,
    onSave: (name) => renameList(list, name),
    onClose,
  });
  const closing = (action: (list: List) => unknown) => (): void => {
    onClose();
    action(list);
  };
  const leaveAndDelete = (): void => {
    goBack();
    deleteList(list);
  };

  const menu = (
    <>
      {open + ticked > 0 && (
        <Choice
          icon="create-outline"
          label={list.kind === 'grocery' ? 'Edit entries' : 'Edit or reorder entries'}
          detail="Or hold a row"
          onPress={closing(onEditEntries)}
        />
      )}
      {ticked > 0 && <Choice icon="checkmark-done" label="Clear ticked" onPress={closing(clearTicked)} />}
      {open > 0 && (
        // iOS shows no share sheet over one that is closing, so this one waits.
        <Choice
          icon="chatbubble-outline"
          label="Send as text"
          onPress={() => sendAsText(list).then(onClose)}
        />
      )}
      {list.kind === 'grocery' && (
        <Choice icon="storefront-outline" label="Aisle order" onPress={() => setPage('aisles')} />
      )}
      {list.kind === 'grocery' && groceryListId !== list.id && (
        <Choice
          icon="mic-outline"
          label={takesSpeech ? 'Always send spoken groceries here' : 'Send spoken groceries here'}
          onPress={closing(sendSpeechTo)}
        />
      )}
      {list.ownerId === userId && (
        <>
          <Choice icon="text-outline" label="Rename" onPress={() => setPage('name')} />
          <Choice icon="trash-outline" label="Delete list" onPress={closing(leaveAndDelete)} />
        </>
      )}
    </>
  );
  return (
    <Sheet title={page === 'aisles' ? 'Aisle order' : list.name} onClose={renaming.close}>
      {{ menu, name: renaming.page, aisles: <AisleOrder list={list} /> }[page]}
    </Sheet>
  );
}
