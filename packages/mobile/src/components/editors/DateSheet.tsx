import {
  addDaysTo,
  dayOfMoment,
  isWholeDay,
  noTiming,
  toWall,
  weekdayOf,
  zoneCity,
  type ItemType,
  type Timing,
} from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { GroupHeading } from '@/components/common/GroupHeading';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/hooks/queries/useProfile';
import { useNow } from '@/hooks/useNow';
import { formatClock } from '@/lib/format-time';
import { isDated, wallOf, withClock, withDay } from '@/lib/timing-edits';
import { ChipRow } from './ChipRow';
import { FullDateSheet } from './FullDateSheet';

const LIKELY_CLOCKS = [9, 12, 15, 18, 20].map((hour) => hour * 60);
const SATURDAY = 5;

function likelyDays(today: string): [label: string, day: string][] {
  const weekday = weekdayOf(today);
  const weekend: [string, string][] =
    weekday < SATURDAY - 1 ? [['This weekend', addDaysTo(today, SATURDAY - weekday)]] : [];
  return [
    ['Today', today],
    ['Tomorrow', addDaysTo(today, 1)],
    ...weekend,
    ['Next week', addDaysTo(today, 7 - weekday)],
  ];
}

interface DateSheetProps {
  type: ItemType;
  timing: Timing;
  onChoose: (timing: Timing) => void;
  onClose: () => void;
}

export function DateSheet({ type, timing, onChoose, onClose }: DateSheetProps): ReactElement {
  const { homeZone, defaultReminderMin } = useProfile();
  const now = toWall(useNow(), homeZone);
  const [isFull, setIsFull] = useState(false);
  const { at, zone } = timing;
  const dated = isDated(timing)
    ? timing
    : withDay({ ...timing, zone: homeZone, remindMin: defaultReminderMin }, now.day);
  if (isFull) return <FullDateSheet type={type} initial={dated} onDone={onChoose} onCancel={onClose} />;

  const chosenDay = at === null ? null : dayOfMoment(at, zone);
  const chosenClock = at === null || isWholeDay(at) ? null : wallOf(at, zone).minutes;
  const atClock = (minutes: number): Timing =>
    withClock(at === null && minutes <= now.minutes ? withDay(dated, addDaysTo(now.day, 1)) : dated, minutes);
  return (
    <Sheet title="When" onClose={onClose}>
      <ChipRow>
        {likelyDays(now.day).map(([label, day]) => (
          <Chip
            key={label}
            label={label}
            isSet={day === chosenDay}
            onPress={() => onChoose(withDay(dated, day))}
          />
        ))}
        {at !== null && <Chip label="No date" onPress={() => onChoose(noTiming(homeZone))} />}
      </ChipRow>
      <GroupHeading title={dated.zone === homeZone ? 'Time' : `Time in ${zoneCity(zone)}`} />
      <ChipRow>
        {LIKELY_CLOCKS.map((minutes) => (
          <Chip
            key={minutes}
            label={formatClock(minutes)}
            isSet={minutes === chosenClock}
            onPress={() => onChoose(atClock(minutes))}
          />
        ))}
        {chosenClock !== null && <Chip label="All day" onPress={() => onChoose(withClock(dated, null))} />}
      </ChipRow>
      <Choice label="Pick a date and time" icon="calendar-outline" onPress={() => setIsFull(true)} />
    </Sheet>
  );
}
