import { isWholeDay, type ItemType, type Timing } from '@organizer/shared';
import type { ReactElement } from 'react';
import { useProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useNow';
import { formatRepeat } from '@/lib/format-repeat';
import { formatLead, formatSchedule } from '@/lib/format-schedule';
import { isDated } from '@/lib/timing-edits';
import { DateSheet } from './DateSheet';
import { ReminderSheet } from './ReminderSheet';
import { RepeatSheet } from './RepeatSheet';
import { SheetChip } from './SheetChip';

interface TimingChipsProps {
  type: ItemType;
  timing: Timing;
  /** Called once for each choice. A first date brings the default reminder with it. */
  onChange: (timing: Timing) => unknown;
}

/** The chips for date, reminder and repeat, to go in a `ChipRow`. A note has none. */
export function TimingChips({ type, timing, onChange }: TimingChipsProps): ReactElement | null {
  const { homeZone } = useProfile();
  const today = useToday();
  if (type === 'note') return null;

  const handlers = (close: () => void): { onClose: () => void; onChoose: (next: Timing) => void } => ({
    onClose: close,
    onChoose(next) {
      close();
      onChange(next);
    },
  });
  return (
    <>
      <SheetChip
        name="Date"
        value={isDated(timing) ? formatSchedule(type, timing, homeZone, today) : null}
        sheet={(close) => <DateSheet type={type} timing={timing} {...handlers(close)} />}
      />
      {isDated(timing) && (
        <>
          <SheetChip
            name="Reminder"
            value={
              timing.remindMin === null
                ? null
                : formatLead(timing.remindMin, isWholeDay(timing.at)) +
                  (timing.keepReminding ? ', and again' : '')
            }
            icon="notifications-outline"
            sheet={(close) => <ReminderSheet timing={timing} {...handlers(close)} />}
          />
          <SheetChip
            name="Repeat"
            value={timing.repeat && formatRepeat(timing.repeat)}
            icon="repeat"
            sheet={(close) => <RepeatSheet timing={timing} {...handlers(close)} />}
          />
        </>
      )}
    </>
  );
}
