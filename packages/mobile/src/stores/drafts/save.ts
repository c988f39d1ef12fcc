import { itemTypeSchema, toSchedule, type CaptureFields } from '@organizer/shared';
import { speechLanguage } from '@/lib/transcriber/language';
import { creation, edit } from '../changes';
import { findDraft, isSaved, putDraft, removeDraft } from '../drafts.store';
import { planEntries, type PlannedEntry } from '../entry-plan';
import { namedTarget, type ListTarget } from '../list-target';
import { say } from '../notice.store';
import { commit, useRecords } from '../records.store';
import type { Change, Tables } from '../sync/tables';
import type { Draft, DraftCard } from './draft';
import { reviewOf } from './review';

function captureChange(tables: Tables, draft: Draft, status: CaptureFields['status']): Change {
  const fields = {
    // Words that were thrown away never leave the device.
    transcript: status === 'discarded' ? '' : draft.text.trim(),
    lang: speechLanguage(),
    recordedAt: draft.sittings[0].at,
    durationSec: draft.durationSec,
    status,
  };
  return tables.capture.has(draft.id)
    ? edit('capture', draft.id, fields)
    : creation('capture', draft.id, fields);
}

const isThere = (tables: Tables, { id }: ListTarget): boolean => tables.list.get(id)?.deletedAt === null;

/** A list may have been made, deleted or unshared since its card was; its name then decides. */
function cardsByList(tables: Tables, cards: DraftCard[]): Map<ListTarget, DraftCard[]> {
  const groups = new Map<ListTarget, DraftCard[]>();
  for (const card of cards) {
    const { list } = card;
    if (!list) continue;
    const wanted = isThere(tables, list) ? list : namedTarget(tables, list.name, list.kind);
    const isSame = (other: ListTarget): boolean =>
      other.id === wanted.id || (other.name === wanted.name && !isThere(tables, wanted));
    const target = [...groups.keys()].find(isSame) ?? wanted;
    groups.set(target, [...(groups.get(target) ?? []), card]);
  }
  return groups;
}

function describeItems(cards: DraftCard[]): string[] {
  const counts = itemTypeSchema.options.flatMap((type) => {
    const count = cards.filter((card) => card.type === type).length;
    return count === 0 ? [] : [`${count} ${type}${count === 1 ? '' : 's'}`];
  });
  return counts.length === 0 ? [] : [`${counts.join(', ')} saved to Inbox`];
}

function describeEntries(entries: PlannedEntry[], { name }: ListTarget): string[] {
  const added = entries.filter(({ outcome }) => outcome !== 'already-there').length;
  if (entries.length === 0) return [];
  return [added === 0 ? `Already on ${name}` : `${added} added to ${name}`];
}

function planSave(tables: Tables, draft: Draft, now: number): { changes: Change[]; summary: string } {
  const { cards } = reviewOf(draft);
  const changes = [captureChange(tables, draft, 'reviewed')];
  const summary = describeItems(cards);
  const listIds = new Map<DraftCard, string>();

  for (const [target, listed] of cardsByList(tables, cards)) {
    const texts = listed.filter(({ type }) => type === 'entry').map(({ title }) => title);
    const plan = planEntries(tables, target, texts);
    const { id, name, kind } = target;
    const needsOnlyTheList = texts.length === 0 && !isThere(tables, target);
    changes.push(
      ...(needsOnlyTheList ? [creation('list', id, { name, kind, aisleOrder: [] })] : plan.changes),
    );
    summary.push(...describeEntries(plan.entries, target));
    for (const card of listed) listIds.set(card, id);
  }
  for (const card of cards) {
    const { id, type, title, body, timing } = card;
    if (type === 'entry') continue;
    const links = { listId: listIds.get(card) ?? null, captureId: draft.id };
    const fields = { type, title: title.trim(), body, status: 'open', ...links } as const;
    changes.push(creation('item', id, { ...fields, ...toSchedule(type, timing, now) }));
  }
  return { changes, summary: summary.join(' · ') };
}

/** Writes the Capture, its items and its entries as one action. A second call for the same draft does nothing. */
export async function saveDraft(draftId: string): Promise<void> {
  const { tables } = useRecords.getState();
  const draft = findDraft(draftId);
  if (!draft || isSaved(tables.capture, draftId)) return;
  const { changes, summary } = planSave(tables, draft, Date.now());
  const stored = commit(changes);
  say(summary);
  // On a full disk the draft stays, and comes back to be reviewed if the items never got out.
  if (await stored) removeDraft(draftId);
}

export function discardDraft(draftId: string): void {
  const { tables } = useRecords.getState();
  const draft = findDraft(draftId);
  if (!draft || isSaved(tables.capture, draftId)) return;
  removeDraft(draftId);
  void commit([captureChange(tables, draft, 'discarded')]);
  say('Discarded', () => putDraft(draft));
}
