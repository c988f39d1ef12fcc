import { addDaysTo, type SearchQuery } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PickerLine } from '@/components/editors/PickerLine';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { useToday } from '@/hooks/useNow';
import { formatDateRange } from '@/lib/format-time';
import { space } from '@/theme/scale';
import { FilterChip } from './FilterChip';

type Dates = Pick<SearchQuery, 'from' | 'to'>;

const SPANS = [
  { label: 'Today', days: [0, 0] },
  { label: 'Next 7 days', days: [0, 6] },
  { label: 'Past 7 days', days: [-6, 0] },
] as const;

interface DatesProps {
  dates: Dates;
  onChange: (dates: Dates) => void;
}

function DateChoices({ dates, onChange }: DatesProps): ReactElement {
  const today = useToday();
  const [[first, last], setDays] = useState([dates.from ?? today, dates.to ?? today] as const);
  const apply = (): void => onChange(first <= last ? { from: first, to: last } : { from: last, to: first });
  return (
    <>
      <Choice
        label="Any"
        isChosen={!dates.from}
        onPress={() => onChange({ from: undefined, to: undefined })}
      />
      {SPANS.map(({ label, days }) => {
        const [from, to] = days.map((offset) => addDaysTo(today, offset));
        const isChosen = from === dates.from && to === dates.to;
        return (
          <Choice key={label} label={label} isChosen={isChosen} onPress={() => onChange({ from, to })} />
        );
      })}
      <PickerLine
        mode="date"
        label="From"
        value={{ day: first, minutes: 0 }}
        onChange={({ day }) => setDays([day, last])}
      />
      <PickerLine
        mode="date"
        label="To"
        value={{ day: last, minutes: 0 }}
        onChange={({ day }) => setDays([first, day])}
      />
      <Button label="Use these dates" onPress={apply} style={styles.apply} />
    </>
  );
}

export function DatesFilter({ dates, onChange }: DatesProps): ReactElement {
  const today = useToday();
  const { from, to } = dates;
  return (
    <FilterChip name="Dates" value={from && to && formatDateRange(from, to, today)}>
      {(close) => (
        <DateChoices
          dates={dates}
          onChange={(chosen) => {
            close();
            onChange(chosen);
          }}
        />
      )}
    </FilterChip>
  );
}

const styles = StyleSheet.create({ apply: { marginTop: space.sm } });
