import type { ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { useListChoices, type ListChoice } from '@/hooks/queries/useListChoices';
import { SheetChip } from './SheetChip';

interface ListChoicesProps {
  list: ListChoice | null;
  onChange: (list: ListChoice) => unknown;
  /** Also offers Groceries and Errands before they exist, for callers that will make them. */
  offersUnmade?: boolean;
}

export function ListChoices({ list, onChange, offersUnmade = false }: ListChoicesProps): ReactElement[] {
  const known = useListChoices(offersUnmade);
  const choices = list && !known.some(({ id }) => id === list.id) ? [list, ...known] : known;
  return choices.map((each) => (
    <Choice key={each.id} label={each.name} isChosen={each.id === list?.id} onPress={() => onChange(each)} />
  ));
}

interface ListChipProps extends ListChoicesProps {
  onChange: (list: ListChoice | null) => unknown;
}

export function ListChip({ list, onChange, offersUnmade }: ListChipProps): ReactElement {
  const sheet = (close: () => void): ReactElement => {
    const choose = (chosen: ListChoice | null): void => {
      close();
      if (chosen?.id !== list?.id) onChange(chosen);
    };
    return (
      <Sheet title="List" onClose={close}>
        <ListChoices list={list} onChange={choose} offersUnmade={offersUnmade} />
        <Choice label="No list" isChosen={list === null} onPress={() => choose(null)} />
      </Sheet>
    );
  };
  return <SheetChip name="List" value={list?.name ?? null} icon="basket-outline" sheet={sheet} />;
}
