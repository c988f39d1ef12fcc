import { MINUTE_MS, toWall } from '@organizer/shared';
import { useCallback, useEffect, useState } from 'react';
import { useProfile } from './queries/useProfile';
import { useForeground } from './useForeground';

/** Reads the clock on each whole minute and on return to the foreground; redraws only when the reading changes. */
function useClockReading<Reading>(read: () => Reading): Reading {
  const [reading, setReading] = useState(read);
  const refresh = useCallback(() => setReading(read()), [read]);
  useForeground(refresh);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const waitForNextMinute = (): void => {
      timer = setTimeout(
        () => {
          refresh();
          waitForNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    waitForNextMinute();
    return () => clearTimeout(timer);
  }, [refresh]);
  return reading;
}

const thisMinute = (): number => Date.now() - (Date.now() % MINUTE_MS);

export function useNow(): number {
  return useClockReading(thisMinute);
}

/** `YYYY-MM-DD` in the home zone. */
export function useToday(): string {
  const { homeZone } = useProfile();
  return useClockReading(useCallback(() => toWall(Date.now(), homeZone).day, [homeZone]));
}
