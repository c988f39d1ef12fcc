import {
  dayOfMoment,
  daysBetween,
  fromWall,
  isWholeDay,
  KEEP_REMINDING,
  LIMITS,
  MINUTE_MS,
  toWall,
  addDaysTo,
  type Timing,
  type WallTime,
} from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Sheet } from '@/components/ui/Sheet';
import { formatLead, MINUTES_PER_DAY } from '@/lib/format-schedule';
import type { DatedTiming } from '@/lib/timing-edits';
import { ChipRow } from './ChipRow';
import { DoneButton } from './DoneButton';
import { PickerLine } from './PickerLine';
import { SwitchLine } from './SwitchLine';

const TIMED_LEADS = [0, 5, 10, 30, 60, MINUTES_PER_DAY];
const ALL_DAY_LEADS = [0, 1, 2, 7].map((days) => days * MINUTES_PER_DAY);

interface ReminderSheetProps {
  timing: DatedTiming;
  onChoose: (timing: Timing) => void;
  onClose: () => void;
}

function ringWall({ at, zone, remindMin }: DatedTiming): WallTime {
  if (isWholeDay(at))
    return { day: addDaysTo(at, -Math.floor((remindMin ?? 0) / MINUTES_PER_DAY)), minutes: 0 };
  return toWall(Date.parse(at) - (remindMin ?? 0) * MINUTE_MS, zone);
}

function leadTo({ at, zone }: DatedTiming, ring: WallTime): number {
  if (isWholeDay(at)) return daysBetween(ring.day, dayOfMoment(at, zone)) * MINUTES_PER_DAY;
  return Math.floor((Date.parse(at) - fromWall(ring, zone)) / MINUTE_MS);
}

function ExactReminderSheet({ timing, onChoose, onClose }: ReminderSheetProps): ReactElement {
  const [ring, setRing] = useState(ringWall(timing));
  const remindMin = leadTo(timing, ring);
  const isUsable = remindMin >= 0 && remindMin <= LIMITS.reminderMin;
  return (
    <Sheet title="Remind me on" onClose={onClose}>
      <PickerLine mode="date" label="Day" value={ring} onChange={setRing} />
      {!isWholeDay(timing.at) && <PickerLine mode="time" label="Time" value={ring} onChange={setRing} />}
      <ErrorLine message={isUsable ? undefined : 'Pick a moment in the year before it is due.'} />
      <DoneButton disabled={!isUsable} onPress={() => onChoose({ ...timing, remindMin })} />
    </Sheet>
  );
}

export function ReminderSheet({ timing, onChoose, onClose }: ReminderSheetProps): ReactElement {
  const [isExact, setIsExact] = useState(false);
  if (isExact) return <ExactReminderSheet timing={timing} onChoose={onChoose} onClose={onClose} />;

  const { remindMin, keepReminding } = timing;
  const isAllDay = isWholeDay(timing.at);
  const chosen = remindMin === null ? null : formatLead(remindMin, isAllDay);
  return (
    <Sheet title="Reminder" onClose={onClose}>
      <ChipRow>
        {(isAllDay ? ALL_DAY_LEADS : TIMED_LEADS).map((lead) => {
          const label = formatLead(lead, isAllDay);
          return (
            <Chip
              key={lead}
              label={label}
              isSet={label === chosen}
              onPress={() => onChoose({ ...timing, remindMin: lead })}
            />
          );
        })}
        <Chip
          label="No reminder"
          isSet={chosen === null}
          onPress={() => onChoose({ ...timing, remindMin: null, keepReminding: false })}
        />
      </ChipRow>
      <Choice label="Pick a moment" icon="time-outline" onPress={() => setIsExact(true)} />
      <SwitchLine
        label="Keep reminding me"
        detail={`Every ${KEEP_REMINDING.everyMinutes} minutes, up to ${KEEP_REMINDING.times} more times`}
        isOn={keepReminding}
        onChange={(isOn) => onChoose({ ...timing, remindMin: remindMin ?? 0, keepReminding: isOn })}
      />
    </Sheet>
  );
}
