import { itemTypeSchema, type ItemType } from '@organizer/shared';
import type { ReactElement } from 'react';
import { TYPE_ICONS } from '@/components/common/RowContent';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetChip } from './SheetChip';

const LABELS: Record<ItemType, string> = { task: 'Task', event: 'Event', note: 'Note' };
const ICONS = { ...TYPE_ICONS, task: 'checkmark-circle-outline' } as const;

interface TypeChipProps {
  type: ItemType;
  onChange: (type: ItemType) => unknown;
  /** Adds a fourth choice, which turns the thing into an entry on a list. */
  onMakeEntry?: () => unknown;
}

export function TypeChip({ type, onChange, onMakeEntry }: TypeChipProps): ReactElement {
  const sheet = (close: () => void): ReactElement => {
    const closing = (action: () => unknown) => (): void => {
      close();
      action();
    };
    return (
      <Sheet title="Type" onClose={close}>
        {itemTypeSchema.options.map((each) => (
          <Choice
            key={each}
            label={LABELS[each]}
            icon={ICONS[each]}
            isChosen={each === type}
            onPress={closing(() => each !== type && onChange(each))}
          />
        ))}
        {onMakeEntry && (
          <Choice label="List entry" icon="basket-outline" isChosen={false} onPress={closing(onMakeEntry)} />
        )}
      </Sheet>
    );
  };
  return <SheetChip name="Type" value={LABELS[type]} icon={ICONS[type]} sheet={sheet} />;
}
