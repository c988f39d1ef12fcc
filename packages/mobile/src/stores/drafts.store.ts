import { create } from 'zustand';
import { storage } from '@/lib/storage';
import { isBlank, type Draft } from './drafts/draft';
import { say } from './notice.store';
import { useSession } from './session.store';

const STORAGE_FAILED = "Your words can't be stored on this device. Free some space before you close the app.";

interface DraftsState {
  userId: string | null;
  isLoaded: boolean;
  drafts: Record<string, Draft>;
}

export const useDrafts = create<DraftsState>(() => ({ userId: null, isLoaded: false, drafts: {} }));

const draftsPrefix = (userId: string | null): string => `${userId}/drafts/`;

/** Where a draft's recordings are kept, on platforms that keep them in storage. */
export const clipsPrefix = (draftId: string): string => `${useDrafts.getState().userId}/clips/${draftId}/`;

let writing: Promise<unknown> = Promise.resolve();

/** In turn, so that older words never land on top of newer ones. */
function write(action: () => Promise<void>): void {
  writing = writing.then(action).catch(() => say(STORAGE_FAILED));
}

async function openDrafts(userId: string | null): Promise<void> {
  useDrafts.setState({ userId, isLoaded: false, drafts: {} });
  if (userId === null) return;
  await writing;
  const pairs = await storage.getAll(draftsPrefix(userId)).catch(() => []);
  const stored = pairs
    .map(([, json]) => JSON.parse(json) as Draft)
    .map((draft) => [draft.id, draft] as const);
  useDrafts.setState((state) =>
    state.userId === userId
      ? { isLoaded: true, drafts: { ...Object.fromEntries(stored), ...state.drafts } }
      : state,
  );
}

function followSession(): void {
  const userId = useSession.getState().session?.profile.id ?? null;
  if (userId !== useDrafts.getState().userId) void openDrafts(userId);
}

useSession.subscribe(followSession);
followSession();

export const findDraft = (id: string): Draft | undefined => useDrafts.getState().drafts[id];

/** Stores the draft at once. One with nothing in it is kept in memory only. */
export function putDraft(draft: Draft): void {
  const { userId, drafts } = useDrafts.getState();
  if (userId === null) return;
  useDrafts.setState({ drafts: { ...drafts, [draft.id]: draft } });
  const key = draftsPrefix(userId) + draft.id;
  write(() => (isBlank(draft) ? storage.remove([key]) : storage.set([[key, JSON.stringify(draft)]])));
}

/** Does nothing once the draft is saved or discarded, so late words cannot bring it back. */
export function changeDraft(id: string, change: (draft: Draft) => Draft): void {
  const draft = findDraft(id);
  if (draft) putDraft(change(draft));
}

export function removeDraft(id: string): void {
  const { userId, drafts } = useDrafts.getState();
  const { [id]: _removed, ...others } = drafts;
  const clips = clipsPrefix(id);
  useDrafts.setState({ drafts: others });
  write(async () => {
    await storage.remove([draftsPrefix(userId) + id]);
    await storage.removeAll(clips);
  });
}
