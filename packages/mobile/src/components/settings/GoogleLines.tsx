import { toWall } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { useGoogleCalendar, type Standing } from '@/hooks/queries/useGoogleCalendar';
import { useProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useNow';
import { formatClock, formatNearDay } from '@/lib/format-time';
import { CalendarChoiceSheet } from './CalendarChoiceSheet';
import { SettingLine } from './SettingLine';

interface FirstLine {
  label: string;
  detail?: string;
  action?: 'connect' | 'sync';
}

const FIRST_LINES: Record<Standing, FirstLine> = {
  unknown: { label: 'Check the connection', action: 'sync' },
  'not-set-up': { label: 'Not available', detail: 'No Google client ID is set up for this app.' },
  off: { label: 'Connect Google Calendar', detail: 'Events sync both ways', action: 'connect' },
  revoked: { label: 'Reconnect Google Calendar', detail: 'Access was revoked', action: 'connect' },
  paused: { label: 'Resume Google sync', detail: 'Sign in to Google on this device', action: 'connect' },
  elsewhere: { label: 'Connected on another device' },
  error: { label: 'Sync now', action: 'sync' },
  on: { label: 'Sync now', action: 'sync' },
};

function useLastSync(lastSyncAt: string | null): string {
  const today = useToday();
  const { homeZone } = useProfile();
  if (lastSyncAt === null) return 'Not synced yet';
  const { day, minutes } = toWall(Date.parse(lastSyncAt), homeZone);
  return `Last synced: ${formatNearDay(day, today)}, ${formatClock(minutes)}`;
}

export function GoogleLines(): ReactElement {
  const google = useGoogleCalendar();
  const { standing, link, problem } = google;
  const [sheet, setSheet] = useState<'choose' | 'disconnect' | null>(null);
  const close = (): void => setSheet(null);
  const lastSync = useLastSync(link?.lastSyncAt ?? null);
  const { label, detail, action } = FIRST_LINES[standing];
  const details = [action === 'sync' ? problem : detail, link && lastSync].filter(Boolean);
  return (
    <>
      <SettingLine
        label={label}
        icon={link ? 'sync-outline' : 'logo-google'}
        detail={details.join('\n') || undefined}
        onPress={action && google[action]}
      />
      {link && (
        <>
          <SettingLine
            label="Calendar to sync"
            icon="calendar-clear-outline"
            detail={link.calendarName}
            onPress={action === 'sync' ? () => setSheet('choose') : undefined}
          />
          <SettingLine label="Disconnect" icon="unlink-outline" onPress={() => setSheet('disconnect')} />
        </>
      )}
      {sheet === 'choose' && <CalendarChoiceSheet onClose={close} />}
      {sheet === 'disconnect' && (
        <Confirm
          title="Disconnect Google Calendar?"
          message="Google's events leave this app on all your devices. Your own events stay in both places, and stop syncing."
          action="Stop syncing"
          onConfirm={google.disconnect}
          onClose={close}
        />
      )}
    </>
  );
}
