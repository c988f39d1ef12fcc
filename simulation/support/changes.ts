import { noTiming, toSchedule } from '@organizer/shared';
import { creation } from '@/stores/changes';

export function newNote(id: string, title: string, body: string | null = null) {
  const schedule = toSchedule('note', noTiming('UTC'), 0);
  return creation('item', id, {
    type: 'note',
    title,
    body,
    status: 'open',
    listId: null,
    captureId: null,
    ...schedule,
  });
}

export const newList = (id: string, name: string) =>
  creation('list', id, { name, kind: 'grocery', aisleOrder: [] });

export const newEntry = (id: string, listId: string, text: string) =>
  creation('entry', id, { listId, text, checked: false, position: 0, aisle: null, timesAdded: 1 });
