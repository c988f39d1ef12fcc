import type { Write } from '@organizer/shared';
import { wordsIn, type QueuedWrite } from './queued-write';

export interface NotSaved {
  opId: string;
  /** What the user did, such as "Added to a list". */
  deed: string;
  /** Their own words in full, or else the name of what they changed. */
  words: string;
  reason: string;
}

const CREATIONS = { capture: 'Said or typed', item: 'Added', list: 'New list', entry: 'Added to a list' };

function deedOf(write: Write): string {
  if (write.action === 'create') return CREATIONS[write.kind];
  const { fields } = write;
  if ('deleted' in fields && fields.deleted) return 'Deleted';
  if ('checked' in fields) return fields.checked ? 'Checked off' : 'Put back on a list';
  return 'status' in fields && fields.status === 'done' ? 'Marked done' : 'Changed';
}

export function describeRefused({ write, about = '', refusal = '' }: QueuedWrite): NotSaved {
  const words = wordsIn(write.fields).join('\n') || about;
  return { opId: write.opId, deed: deedOf(write), words, reason: refusal };
}
