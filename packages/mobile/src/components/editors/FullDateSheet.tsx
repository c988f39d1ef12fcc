import { isWholeDay, zoneCity, type ItemType } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { endOf, wallOf, withClock, withDay, withEnd, withZone, type DatedTiming } from '@/lib/timing-edits';
import { DoneButton } from './DoneButton';
import { PickerLine } from './PickerLine';
import { SwitchLine } from './SwitchLine';
import { ZoneSheet } from './ZoneSheet';

const FIRST_CLOCK = 9 * 60;

interface FullDateSheetProps {
  type: ItemType;
  initial: DatedTiming;
  onDone: (timing: DatedTiming) => void;
  onCancel: () => void;
}

export function FullDateSheet({ type, initial, onDone, onCancel }: FullDateSheetProps): ReactElement {
  const [timing, setTiming] = useState(initial);
  const [isChoosingZone, setIsChoosingZone] = useState(false);
  const { at, zone } = timing;
  const isAllDay = isWholeDay(at);
  const start = wallOf(at, zone);

  if (isChoosingZone) {
    const choose = (chosen: string): void => {
      setTiming(withZone(timing, chosen));
      setIsChoosingZone(false);
    };
    return <ZoneSheet zone={zone} onChoose={choose} onClose={() => setIsChoosingZone(false)} />;
  }
  // Closing keeps what was picked, as Done does.
  return (
    <Sheet title="Date and time" onClose={() => (timing === initial ? onCancel() : onDone(timing))}>
      <PickerLine
        mode="date"
        label="Day"
        value={start}
        onChange={({ day }) => setTiming(withDay(timing, day))}
      />
      <SwitchLine
        label="All day"
        isOn={isAllDay}
        onChange={(isOn) => setTiming(withClock(timing, isOn ? null : FIRST_CLOCK))}
      />
      {!isAllDay && (
        <PickerLine
          mode="time"
          label={type === 'event' ? 'Starts' : 'Time'}
          value={start}
          onChange={({ minutes }) => setTiming(withClock(timing, minutes))}
        />
      )}
      {type === 'event' && (
        <PickerLine
          mode={isAllDay ? 'date' : 'time'}
          label={isAllDay ? 'Last day' : 'Ends'}
          value={wallOf(endOf(timing), zone)}
          onChange={(end) => setTiming(withEnd(timing, end))}
        />
      )}
      {!isAllDay && (
        <Choice
          label="Time zone"
          detail={zoneCity(zone)}
          icon="globe-outline"
          onPress={() => setIsChoosingZone(true)}
        />
      )}
      <DoneButton onPress={() => onDone(timing)} />
    </Sheet>
  );
}
