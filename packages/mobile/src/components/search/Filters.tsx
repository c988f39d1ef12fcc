import type { SearchQuery } from '@organizer/shared';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow } from '@/components/editors/ChipRow';
import { Chip } from '@/components/ui/Chip';
import { useListChoices } from '@/hooks/queries/useListChoices';
import { space } from '@/theme/scale';
import { DatesFilter } from './DatesFilter';
import { OneOf } from './FilterChip';

export type SearchFilters = Omit<SearchQuery, 'q'>;

const TYPES = { task: 'Tasks', event: 'Events', note: 'Notes', entry: 'List entries' };
const STATUSES = { open: 'Open', done: 'Done' };

interface FiltersProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function Chips({ filters, onChange }: FiltersProps): ReactElement {
  const lists = Object.fromEntries(useListChoices(false).map(({ id, name }) => [id, name]));
  const change = (changed: SearchFilters): void => onChange({ ...filters, ...changed });
  const hasReminder = filters.hasReminder === true;
  return (
    <>
      <OneOf name="Type" labels={TYPES} value={filters.type} onChange={(type) => change({ type })} />
      <OneOf
        name="Status"
        labels={STATUSES}
        value={filters.status}
        onChange={(status) => change({ status })}
      />
      <OneOf name="List" labels={lists} value={filters.listId} onChange={(listId) => change({ listId })} />
      <DatesFilter dates={filters} onChange={change} />
      <Chip
        role="checkbox"
        aria-checked={hasReminder}
        label="Has reminder"
        isSet={hasReminder}
        onPress={() => change({ hasReminder: hasReminder ? undefined : true })}
      />
    </>
  );
}

/** Folded until wanted. Folding them away also clears them, so that no filter works unseen. */
export const Filters = memo(function Filters({ filters, onChange }: FiltersProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const clear = (): void => {
    setOpen(false);
    onChange({});
  };
  return (
    <ChipRow style={styles.row}>
      {isOpen ? (
        <>
          <Chips filters={filters} onChange={onChange} />
          <Chip label="Clear" aria-label="Clear filters" icon="close" onPress={clear} />
        </>
      ) : (
        <Chip label="Filters" icon="options-outline" aria-expanded={false} onPress={() => setOpen(true)} />
      )}
    </ChipRow>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: space.gutter, paddingVertical: space.xs } });
