import { LIMITS, parseTranscript, type Card, type List } from '@organizer/shared';
import { deviceLocale } from '@/lib/device';
import { selectProfile, useRecords } from '../records.store';
import type { Draft } from './draft';

export function currentLists(): List[] {
  return [...useRecords.getState().tables.list.values()].filter(({ deletedAt }) => deletedAt === null);
}

export const isTooLong = ({ text }: Draft): boolean => text.length > LIMITS.transcriptChars;

/**
 * Each sitting is read with its own clock, but always as part of the whole text,
 * so that later words can still correct earlier ones.
 */
export function parseDraft(draft: Draft): Card[] {
  if (isTooLong(draft)) return [];
  const lists = currentLists();
  const request = {
    text: draft.text,
    pauses: draft.pauses,
    zone: selectProfile(useRecords.getState()).homeZone,
    locale: deviceLocale(),
    lists,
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
