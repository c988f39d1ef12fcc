import { LIMITS } from '@organizer/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatSeconds } from '@/lib/format-time';
import { space } from '@/theme/scale';

const TICK_MS = 250;

export function Elapsed({ startedAt }: { startedAt: number | null }): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(() => setSeconds(Math.floor((Date.now() - startedAt) / 1000)), TICK_MS);
    return () => clearInterval(timer);
  }, [startedAt]);
  return (
    <Text role="timer" variant="detail" color="thirdText" style={styles.time}>
      {formatSeconds(Math.min(seconds, LIMITS.recordingSec))} / {formatSeconds(LIMITS.recordingSec)}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { paddingRight: space.sm, fontVariant: ['tabular-nums'] } });
