import { parseTranscript, type Card } from '@organizer/shared';
import { deviceLocale } from '@/lib/device';
import { liveLists, usualTarget } from '../list-target';
import { selectProfile, useRecords } from '../records.store';
import { isTooLong, type Draft } from './draft';

/**
 * Each sitting is read with its own clock, but always as part of the whole text,
 * so that later words can still correct earlier ones.
 */
export function parseDraft(draft: Draft): Card[] {
  if (isTooLong(draft)) return [];
  const records = useRecords.getState();
  const lists = liveLists(records.tables.list);
  const request = {
    text: draft.text,
    pauses: draft.pauses,
    zone: selectProfile(records).homeZone,
    locale: deviceLocale(),
    lists,
    groceryList: usualTarget(records.tables, 'grocery').name,
    into: lists.find(({ id }) => id === draft.listId)?.name,
  };
  return draft.sittings.flatMap(({ start, at }, index) => {
    const end = draft.sittings[index + 1]?.start ?? Infinity;
    if (start >= Math.min(end, draft.text.length)) return [];
    return parseTranscript({ ...request, now: at }).filter(
      ({ span }) => span.start >= start && span.start < end,
    );
  });
}

/** The parser builds its tables at first use; this has that happen before the first words come. */
export function warmParser(draft: Draft): void {
  parseDraft({ ...draft, text: 'call Sam tomorrow at 2pm and buy milk and eggs', pauses: [] });
}
