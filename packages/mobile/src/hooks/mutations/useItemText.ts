import { bodySchema, titleSchema, type Item } from '@organizer/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { rewordItem } from '@/stores/item-actions';

const PAUSE_MS = 600;
const SCHEMAS = { title: titleSchema, body: bodySchema };

interface ItemText {
  error: string | undefined;
  input: { value: string; onChangeText: (text: string) => void; onBlur: () => void };
}

/** A title or note that saves itself: at each pause in typing, on leaving, and when the app goes out of sight. */
export function useItemText(item: Item, field: keyof typeof SCHEMAS): ItemText {
  const [typed, setTyped] = useState<string | null>(null);
  const unsaved = useRef<string | null>(null);
  const { id } = item;

  const save = useCallback(() => {
    const text = unsaved.current === null ? undefined : SCHEMAS[field].safeParse(unsaved.current).data;
    unsaved.current = null;
    if (text !== undefined) rewordItem(id, field === 'title' ? { title: text } : { body: text || null });
  }, [id, field]);

  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, save]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', save);
    return () => {
      subscription.remove();
      save();
    };
  }, [save]);

  const error = typed === null ? undefined : SCHEMAS[field].safeParse(typed).error?.issues[0]?.message;
  return {
    error,
    input: {
      value: typed ?? item[field] ?? '',
      onChangeText(text) {
        // A title is one line, whatever was pasted.
        unsaved.current = field === 'title' ? text.replace(/\s*[\r\n]\s*/g, ' ') : text;
        setTyped(unsaved.current);
      },
      onBlur() {
        save();
        if (error === undefined) setTyped(null);
      },
    },
  };
}
