import { z } from 'zod';
import { create } from 'zustand';
import { takeTurns } from '@/lib/in-turn';
import { hearOtherTabs, tellOtherTabs } from '@/lib/other-tabs';
import { storage } from '@/lib/storage';
import { parseStored } from '@/lib/stored-json';
import { isBlank, type Draft } from './drafts/draft';
import { say } from './notice.store';
import { useRecords } from './records.store';
import { useSession } from './session.store';
import type { Tables } from './sync/tables';

const STORAGE_FAILED = "Your words can't be stored on this device. Free some space before you close the app.";

interface DraftsState {
  userId: string | null;
  isLoaded: boolean;
  drafts: Record<string, Draft>;
}

export const useDrafts = create<DraftsState>(() => ({ userId: null, isLoaded: false, drafts: {} }));

// Enough to tell a damaged value, which must not hide the other drafts.
const draftSchema = z.custom<Draft>((draft) => typeof (draft as Partial<Draft> | null)?.text === 'string');

const draftsPrefix = (userId: string | null): string => `${userId}/drafts/`;

/** Where recordings are kept, on platforms that keep them in storage. */
export const clipsPrefix = (): string => `${useDrafts.getState().userId}/clips/`;

// In turn, so that older words never land on top of newer ones.
const inTurn = takeTurns();

function write(action: () => Promise<void>): void {
  inTurn(action).then(
    () => tellOtherTabs('drafts'),
    () => say(STORAGE_FAILED),
  );
}

/** A kill can come between storing the items and removing their draft; the Capture tells. */
export const isSaved = (captures: Tables['capture'], draftId: string): boolean =>
  captures.get(draftId)?.status === 'reviewed';

/** Oldest first. */
export function waitingDrafts(drafts: DraftsState['drafts'], captures: Tables['capture']): Draft[] {
  return Object.values(drafts)
    .filter((draft) => !isBlank(draft) && !isSaved(captures, draft.id))
    .sort((a, b) => (a.sittings[0].at < b.sittings[0].at ? -1 : 1));
}

async function readDrafts(): Promise<void> {
  const { userId, drafts: before } = useDrafts.getState();
  if (userId === null) return;
  const stored = await inTurn(async () =>
    (await storage.getAll(draftsPrefix(userId))).flatMap(([, json]) => parseStored(draftSchema, json) ?? []),
  ).catch(() => Object.values(before));
  const now = useDrafts.getState();
  if (now.userId !== userId) return;
  const isRemovedMeanwhile = ({ id }: Draft): boolean => id in before && !(id in now.drafts);
  const onlyHere = Object.values(now.drafts).filter((draft) => isBlank(draft) || draft !== before[draft.id]);
  const drafts = [...stored.filter((draft) => !isRemovedMeanwhile(draft)), ...onlyHere];
  useDrafts.setState({
    isLoaded: true,
    drafts: Object.fromEntries(drafts.map((draft) => [draft.id, draft])),
  });
}

/** Recordings outlive their draft until the next launch, so that Undo can bring them back. */
async function tidyUp(): Promise<void> {
  const drafts = Object.values(useDrafts.getState().drafts);
  const { capture } = useRecords.getState().tables;
  drafts.filter(({ id }) => isSaved(capture, id)).forEach(({ id }) => removeDraft(id));
  const inUse = new Set(drafts.flatMap(({ clips }) => clips));
  const keys = (await storage.getAll(clipsPrefix())).map(([key]) => key);
  await storage.remove(keys.filter((key) => !inUse.has(key)));
}

let loading: Promise<void> = Promise.resolve();

/** Resolves once the signed-in account's drafts have been read. */
export const draftsLoaded = (): Promise<void> => loading;

function followSession(): void {
  const userId = useSession.getState().session?.profile.id ?? null;
  if (userId === useDrafts.getState().userId) return;
  useDrafts.setState({ userId, isLoaded: false, drafts: {} });
  loading = readDrafts();
  if (userId !== null) loading.then(tidyUp).catch(() => undefined);
}

export const findDraft = (id: string): Draft | undefined => useDrafts.getState().drafts[id];

/** Stores the draft at once. One with nothing in it is kept in memory only. */
export function putDraft(draft: Draft): void {
  const { userId, drafts } = useDrafts.getState();
  if (userId === null) return;
  useDrafts.setState({ drafts: { ...drafts, [draft.id]: draft } });
  const key = draftsPrefix(userId) + draft.id;
  write(() => {
    // On a slow disk the turns queue up, so each stores the newest words and not those of its own keystroke.
    const newest = findDraft(draft.id) ?? draft;
    return isBlank(newest) ? storage.remove([key]) : storage.set([[key, JSON.stringify(newest)]]);
  });
}

/** Does nothing once the draft is saved or discarded, so late words cannot bring it back. */
export function changeDraft(id: string, change: (draft: Draft) => Draft): void {
  const draft = findDraft(id);
  if (draft) putDraft(change(draft));
}

export function removeDraft(id: string): void {
  const { userId, drafts } = useDrafts.getState();
  const { [id]: _removed, ...others } = drafts;
  useDrafts.setState({ drafts: others });
  write(() => storage.remove([draftsPrefix(userId) + id]));
}

useSession.subscribe(followSession);
followSession();
hearOtherTabs('drafts', readDrafts);
