import { addDaysTo } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/editors/ChipRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/theme/scale';

export const DAY_COUNTS = { day: 1, week: 7 };

export interface Period {
  length: keyof typeof DAY_COUNTS;
  /** Null follows today, also past midnight. */
  firstDay: string | null;
}

interface PeriodBarProps {
  period: Period;
  today: string;
  onChange: (period: Period) => void;
}

export function PeriodBar({ period, today, onChange }: PeriodBarProps): ReactElement {
  const { length, firstDay } = period;
  const step = (direction: number): void => {
    const day = addDaysTo(firstDay ?? today, direction * DAY_COUNTS[length]);
    onChange({ length, firstDay: day === today ? null : day });
  };
  const lengthChip = (value: Period['length'], label: string): ReactElement => (
    <Chip
      role="radio"
      aria-checked={length === value}
      label={label}
      isSet={length === value}
      onPress={() => onChange({ length: value, firstDay })}
    />
  );
  return (
    <ChipRow style={styles.bar}>
      <ChipRow role="radiogroup" aria-label="Days shown">
        {lengthChip('day', 'Day')}
        {lengthChip('week', 'Week')}
      </ChipRow>
      <View style={styles.steps}>
        {firstDay !== null && (
          <Button variant="link" label="Today" onPress={() => onChange({ length, firstDay: null })} />
        )}
        <IconButton icon="chevron-back" label={`Previous ${length}`} onPress={() => step(-1)} />
        <IconButton icon="chevron-forward" label={`Next ${length}`} onPress={() => step(1)} />
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, paddingLeft: space.gutter, paddingRight: space.md },
  steps: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
});
