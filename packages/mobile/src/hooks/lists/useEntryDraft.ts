import type { List } from '@organizer/shared';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { afterPaint } from '@/lib/after-paint';
import { messageOf } from '@/lib/failure';
import { storage } from '@/lib/storage';
import { readEntries } from '@/stores/lists/read-entries';
import { pastThings, suggest } from '@/stores/lists/suggestions';
import { entriesOf } from '@/stores/lists/things';
import { useRecords } from '@/stores/records.store';
import { addEntries } from '../mutations/entry-actions';
import { useProfile } from '../queries/useProfile';

// The records store reports a failing disk; a draft has nothing to add.
const ignore = (): void => undefined;

export interface EntryDraft {
  text: string;
  error?: string;
  setText: (text: string) => void;
  /** The parser's first reading is slow, so it is done on a sample while the keyboard rises. */
  warmUp: () => void;
  /** Adds what the text holds, or else these entries in its place, and empties it. */
  add: (texts?: string[]) => void;
}

/** The words on their way into a list. They are kept on the device until they are added. */
export function useEntryDraft(list: List): EntryDraft {
  const key = `${useProfile().id}/entry-draft/${list.id}`;
  const [draft, setDraft] = useState<{ text: string; error?: string }>({ text: '' });
  useEffect(() => {
    storage.get(key).then((text) => text && setDraft((now) => (now.text ? now : { text })), ignore);
  }, [key]);

  const setText = useCallback(
    (text: string) => {
      setDraft({ text });
      (text ? storage.set([[key, text]]) : storage.remove([key])).catch(ignore);
    },
    [key],
  );

  function add(texts?: string[]): void {
    try {
      const things = texts ?? readEntries(list, draft.text);
      if (things.length === 0) throw new Error('Type or say what to add');
      void addEntries(list, things);
      setText('');
    } catch (failure) {
      setDraft({ text: draft.text, error: messageOf(failure) });
    }
  }
  const warmUp = (): void => afterPaint(() => readEntries(list, '2 lemons, milk and bread'));
  return { ...draft, setText, warmUp, add };
}

export function useSuggestions(listId: string, typed: string): string[] {
  const entries = useRecords(({ tables }) => tables.entry);
  // A tick is drawn first; the suggestions can follow.
  const settled = useDeferredValue(entries);
  const past = useMemo(() => pastThings(entriesOf(settled, listId)), [settled, listId]);
  return useMemo(() => suggest(past, typed), [past, typed]);
}
