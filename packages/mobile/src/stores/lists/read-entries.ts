import { parseTranscript } from '@organizer/shared';
import { deviceLocale, deviceZone } from '@/lib/device';
import type { ListTarget } from '../list-target';

/** The entries in words typed or pasted into a list. Throws when there are too many words. */
export function readEntries({ name, kind }: ListTarget, text: string): string[] {
  const request = { text, into: name, lists: [{ name, kind }], locale: deviceLocale() };
  return parseTranscript({ ...request, now: new Date().toISOString(), zone: deviceZone() }).map(
    ({ title }) => title,
  );
}
