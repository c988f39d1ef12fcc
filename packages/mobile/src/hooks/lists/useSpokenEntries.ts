import type { List } from '@organizer/shared';
import { useState } from 'react';
import { planEntries, type PlannedEntry } from '@/stores/entry-plan';
import { keyOf } from '@/stores/lists/things';
import { useRecords } from '@/stores/records.store';
import { addEntries } from '../mutations/entry-actions';
import { useListDictation } from '../useListDictation';

export interface Spoken {
  isListening: boolean;
  text: string;
  /** What has been heard so far, as it would join the list. */
  entries: PlannedEntry[];
  start: () => void;
  confirm: () => void;
  cancel: () => void;
  /** Leaves out something that was misheard. */
  drop: (text: string) => void;
}

export function useSpokenEntries(list: List): Spoken {
  const [dropped, setDropped] = useState<string[]>([]);
  const kept = (texts: string[]): string[] => texts.filter((text) => !dropped.includes(keyOf(text)));
  const { isListening, text, things, start, stop, cancel } = useListDictation(list.id, async (texts) => {
    const wanted = kept(texts);
    return wanted.length === 0 || addEntries(list, wanted);
  });
  return {
    isListening,
    text,
    entries: isListening ? planEntries(useRecords.getState().tables, list, kept(things)).entries : [],
    start() {
      setDropped([]);
      start();
    },
    confirm: stop,
    cancel,
    drop: (thing) => setDropped([...dropped, keyOf(thing)]),
  };
}
