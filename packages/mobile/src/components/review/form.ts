import { zodResolver } from '@hookform/resolvers/zod';
import { titleSchema } from '@organizer/shared';
import { useEffect, useMemo } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { DraftCard } from '@/hooks/queries/useDraft';

const resolver = zodResolver(z.object({ titles: z.record(z.string(), titleSchema) }));

interface ReviewValues {
  /** By card id. Everything else on a card is picked from choices, so it cannot be wrong. */
  titles: Record<string, string>;
}

export type ReviewControl = Control<ReviewValues>;

export function useReviewForm(cards: DraftCard[], isEdited: boolean): UseFormReturn<ReviewValues> {
  const values = useMemo(
    () => ({ titles: Object.fromEntries(cards.map(({ id, title }) => [id, title])) }),
    [cards],
  );
  const form = useForm({ resolver, values, resetOptions: { keepErrors: true } });
  // Titles also change by Undo, merging and a new reading of the transcript, none of which touches a field.
  const { trigger } = form;
  useEffect(() => {
    if (isEdited) void trigger();
  }, [isEdited, trigger, values]);
  return form;
}
