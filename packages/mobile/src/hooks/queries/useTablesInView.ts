import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useRecords } from '@/stores/records.store';
import type { Tables } from '@/stores/sync/tables';

/** A tab stays mounted behind the others. This holds its tables still until it is in view, so that it slows no tap. */
export function useTablesInView(): Tables {
  const isInView = useIsFocused();
  const lastSeen = useRef<Tables>(null);
  lastSeen.current = useRecords(({ tables }) => (!isInView && lastSeen.current) || tables);
  return lastSeen.current;
}
