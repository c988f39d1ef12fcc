import type { CalendarChoice } from '@organizer/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useGoogleCalendar } from '@/hooks/queries/useGoogleCalendar';
import { messageOf } from '@/lib/failure';

export function CalendarChoiceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { link, choices, choose } = useGoogleCalendar();
  const [calendars, setCalendars] = useState<CalendarChoice[]>();
  const [error, setError] = useState<string>();
  useEffect(() => {
    choices().then(setCalendars, (failure) => setError(messageOf(failure)));
  }, [choices]);
  return (
    <Sheet title="Calendar to sync" onClose={onClose}>
      <Text variant="detail" color="thirdText">
        {calendars || error
          ? 'Your events move to the calendar you choose, and its events show here.'
          : 'Asking Google…'}
      </Text>
      {calendars?.map(({ id, name }) => (
        <Choice
          key={id}
          label={name}
          isChosen={id === link?.calendarId}
          onPress={() => choose(id).then(onClose, (failure) => setError(messageOf(failure)))}
        />
      ))}
      <ErrorLine message={error} />
    </Sheet>
  );
}
