import { useMemo } from 'react';
import { copyText } from '@/lib/clipboard';
import { messageOf } from '@/lib/failure';
import { say } from '@/stores/notice.store';
import { dismissRefused, useRecords } from '@/stores/records.store';
import { describeRefused, type NotSaved } from '@/stores/sync/describe-refused';

export type { NotSaved };

export function useNotSaved(): NotSaved[] {
  const refused = useRecords((state) => state.refused);
  return useMemo(() => refused.map(describeRefused), [refused]);
}

/** One a line, so that they can be pasted straight into Capture. */
export function copyNotSaved(changes: NotSaved[]): Promise<void> {
  const lines = new Set(changes.map(({ words }) => words).filter(Boolean));
  return copyText([...lines].join('\n')).then(
    () => say('Copied'),
    (failure) => say(messageOf(failure)),
  );
}

export const dismissNotSaved = (changes: NotSaved[]): Promise<void> =>
  dismissRefused(changes.map(({ opId }) => opId));
