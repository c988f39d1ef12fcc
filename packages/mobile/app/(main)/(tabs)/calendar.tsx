import { addDaysTo } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { Agenda } from '@/components/agenda/Agenda';
import { GoogleNotes } from '@/components/agenda/GoogleNotes';
import { DAY_COUNTS, PeriodBar, type Period } from '@/components/agenda/PeriodBar';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { useToday } from '@/hooks/useNow';
import { formatDateRange } from '@/lib/format-time';

export default function CalendarScreen(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState<Period>({ length: 'week', firstDay: null });
  const firstDay = period.firstDay ?? today;
  const dayCount = DAY_COUNTS[period.length];
  return (
    <Screen isTab>
      <PageTitle
        title="Calendar"
        subtitle={formatDateRange(firstDay, addDaysTo(firstDay, dayCount - 1), today)}
      />
      <PeriodBar period={period} today={today} onChange={setPeriod} />
      <GoogleNotes />
      <Agenda firstDay={firstDay} dayCount={dayCount} today={today} />
    </Screen>
  );
}
