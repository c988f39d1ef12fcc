import type { Profile, SyncRequest, SyncResponse } from '@organizer/shared';
import { create } from 'zustand';
import { postSync } from '@/api/endpoints/sync';
import { newId } from '@/lib/ids';
import { hearOtherTabs, tellOtherTabs } from '@/lib/other-tabs';
import { storage } from '@/lib/storage';
import { Replica } from './sync/replica';
import { createSyncScheduler, type SyncScheduler } from './sync/scheduler';
import type { Change } from './sync/tables';
import { emptyView, type ReplicaView } from './sync/view';

const DEVICE_ID_KEY = 'device-id';
/** A weak signal takes far longer than this to time out. */
const PATIENCE_MS = 4000;

export interface RecordsState extends ReplicaView {
  /** The last sync did not reach the server, or it is slow to answer. */
  isOffline: boolean;
}

/** The signed-in account's data. Screens read only this; every edit goes through `commit`. */
export const useRecords = create<RecordsState>(() => ({ ...emptyView(), isOffline: false }));

let account: { replica: Replica; scheduler: SyncScheduler } | null = null;

async function loadDeviceId(): Promise<string> {
  const stored = await storage.get(DEVICE_ID_KEY);
  if (stored !== null) return stored;
  const deviceId = newId();
  // On a full disk an id for this run will do; the replica reports the disk.
  await storage.set([[DEVICE_ID_KEY, deviceId]]).catch(() => undefined);
  return deviceId;
}

async function exchange(request: SyncRequest): Promise<SyncResponse> {
  const patience = setTimeout(() => useRecords.setState({ isOffline: true }), PATIENCE_MS);
  const response = await postSync(request).finally(() => clearTimeout(patience));
  if (useRecords.getState().isOffline) useRecords.setState({ isOffline: false });
  return response;
}

export async function openRecords(profile: Profile): Promise<void> {
  const replica = await Replica.open({
    profile,
    deviceId: await loadDeviceId(),
    storage,
    exchange,
    now: () => Date.now(),
    newId,
    publish: useRecords.setState,
  });
  const scheduler = createSyncScheduler(
    () => replica.sync(),
    (isOk) => useRecords.setState({ isOffline: !isOk }),
  );
  account = { replica, scheduler };
  useRecords.setState({ isOffline: false });
}

/** The tables stay in memory until the next account opens, because screens still read them as they leave. */
export async function closeRecords(): Promise<void> {
  const closing = account;
  account = null;
  closing?.scheduler.stop();
  await closing?.replica.close();
}

export function requestSync(): Promise<boolean> {
  return account?.scheduler.request() ?? Promise.resolve(false);
}

/** Applies the changes as one action, and resolves to whether they are safe on the device. */
export async function commit(changes: Change[]): Promise<boolean> {
  const isStored = (await account?.replica.commit(changes)) ?? false;
  tellOtherTabs('queue');
  void requestSync();
  return isStored;
}

export async function dismissRefused(opIds: string[]): Promise<void> {
  await account?.replica.dismissRefused(opIds);
  tellOtherTabs('queue');
}

export function selectProfile({ tables }: RecordsState): Profile {
  const [profile] = tables.profile.values();
  if (!profile) throw new Error('The profile was read before an account was opened');
  return profile;
}

hearOtherTabs('queue', requestSync);
