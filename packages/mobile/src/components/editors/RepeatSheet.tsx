import { addDaysTo, dayOfMoment, repeatParts, weekdayOf, type Timing } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatRepeat } from '@/lib/format-repeat';
import { formatWeekday } from '@/lib/format-time';
import { WEEKDAY_CODES, weekdayCode, withRepeat, type DatedTiming } from '@/lib/timing-edits';
import { ChipRow } from './ChipRow';
import { DoneButton } from './DoneButton';

const UNITS = { DAILY: 'Days', WEEKLY: 'Weeks', MONTHLY: 'Months', YEARLY: 'Years' };
const LONGEST_INTERVAL = 99;

interface RepeatSheetProps {
  timing: DatedTiming;
  onChoose: (timing: Timing) => void;
  onClose: () => void;
}

function CustomRepeatSheet({ timing, onChoose, onClose }: RepeatSheetProps): ReactElement {
  const day = dayOfMoment(timing.at, timing.zone);
  const { FREQ = 'WEEKLY', INTERVAL = '1', BYDAY = weekdayCode(day) } = repeatParts(timing.repeat ?? '');
  const [unit, setUnit] = useState(FREQ);
  const [interval, setInterval] = useState(Number(INTERVAL));
  const [weekdays, setWeekdays] = useState(WEEKDAY_CODES.filter((code) => BYDAY.includes(code)));
  const rule = [
    `FREQ=${unit}`,
    interval > 1 && `INTERVAL=${interval}`,
    unit === 'WEEKLY' && weekdays.length > 0 && `BYDAY=${weekdays.join()}`,
  ]
    .filter(Boolean)
    .join(';');
  return (
    <Sheet title="Custom repeat" onClose={onClose}>
      <View style={styles.stepper}>
        <Text strong aria-live="polite" style={styles.summary}>
          {formatRepeat(rule)}
        </Text>
        <IconButton
          icon="remove"
          label="More often"
          disabled={interval <= 1}
          onPress={() => setInterval(interval - 1)}
        />
        <IconButton
          icon="add"
          label="Less often"
          disabled={interval >= LONGEST_INTERVAL}
          onPress={() => setInterval(interval + 1)}
        />
      </View>
      <ChipRow>
        {Object.entries(UNITS).map(([code, label]) => (
          <Chip
            key={code}
            role="radio"
            aria-checked={code === unit}
            label={label}
            isSet={code === unit}
            onPress={() => setUnit(code)}
          />
        ))}
      </ChipRow>
      {unit === 'WEEKLY' && (
        <ChipRow>
          {WEEKDAY_CODES.map((code, index) => (
            <Chip
              key={code}
              role="checkbox"
              aria-checked={weekdays.includes(code)}
              label={formatWeekday(addDaysTo(day, index - weekdayOf(day)))}
              isSet={weekdays.includes(code)}
              onPress={() =>
                setWeekdays(WEEKDAY_CODES.filter((each) => weekdays.includes(each) !== (each === code)))
              }
            />
          ))}
        </ChipRow>
      )}
      <DoneButton onPress={() => onChoose(withRepeat(timing, rule))} />
    </Sheet>
  );
}

export function RepeatSheet({ timing, onChoose, onClose }: RepeatSheetProps): ReactElement {
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom) return <CustomRepeatSheet timing={timing} onChoose={onChoose} onClose={onClose} />;

  const weekly = `FREQ=WEEKLY;BYDAY=${weekdayCode(dayOfMoment(timing.at, timing.zone))}`;
  const rules = [
    'FREQ=DAILY',
    'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
    weekly,
    'FREQ=MONTHLY',
    'FREQ=YEARLY',
    null,
  ];
  return (
    <Sheet title="Repeat" onClose={onClose}>
      <ChipRow>
        {rules.map((rule) => (
          <Chip
            key={rule}
            label={rule === null ? 'Never' : formatRepeat(rule)}
            isSet={rule === timing.repeat}
            onPress={() => onChoose(withRepeat(timing, rule))}
          />
        ))}
      </ChipRow>
      <Choice label="Custom" icon="options-outline" onPress={() => setIsCustom(true)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
