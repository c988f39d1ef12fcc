import type { Profile, Write } from '@organizer/shared';
import { Replica } from '@/stores/sync/replica';
import type { Change } from '@/stores/sync/tables';
import type { ReplicaView } from '@/stores/sync/view';
import type { Disk } from './disk';
import type { World } from './world';

export interface Device {
  id: string;
  disk: Disk;
  clockErrorMs: number;
}

/** What a user did, on the true clock. */
export interface Deed extends Pick<Write, 'opId' | 'action' | 'kind' | 'rowId' | 'fields'> {
  tab: Tab;
  userId: string;
  time: number;
  /** When the app said that it was stored. From then on it must never be lost. */
  safeAt?: number;
}

/** One running copy of the app: a phone has one, a browser may have several on one disk. */
export class Tab {
  replica: Replica | null = null;
  view!: ReplicaView;
  diskSteps: (() => void)[] = [];
  isSyncing = false;

  constructor(
    private readonly world: World,
    readonly device: Device,
    public profile: Profile,
  ) {}

  /** Kills the app if it is running, with whatever it had not yet stored, and opens it. */
  async start() {
    const { world, device, profile } = this;
    const steps = (this.diskSteps = []);
    const isAlive = () => this.diskSteps === steps;
    this.replica = null;
    this.isSyncing = false;
    this.replica = await Replica.open({
      profile,
      deviceId: device.id,
      storage: device.disk.connect(steps),
      exchange: (request) => (isAlive() ? world.network.send(profile.id, request) : new Promise(() => {})),
      now: () => world.server.clock.now() + device.clockErrorMs,
      newId: () => world.newId(),
      publish: (view) => isAlive() && (this.view = view),
    });
  }

  /** Signs out, and in again as `profile`. */
  async switchTo(profile: Profile) {
    const { replica } = this;
    this.replica = null;
    await replica!.close();
    this.profile = profile;
    await this.start();
  }

  async commit(changes: Change[]) {
    const { world } = this;
    const storing = this.replica!.commit(changes);
    const opIds = world.ids.slice(-changes.length);
    const stamp = { tab: this, userId: this.profile.id, time: world.server.clock.now() };
    const deeds = changes.map((change, index): Deed => ({ ...change, ...stamp, opId: opIds[index] }));
    world.deeds.push(...deeds);
    const isSafe = await storing;
    if (isSafe) for (const deed of deeds) deed.safeAt = world.server.clock.now();
    return isSafe;
  }

  /** Resolves to whether it got through. */
  async sync() {
    const steps = this.diskSteps;
    this.isSyncing = true;
    const isOk = await this.replica!.sync().then(
      () => true,
      () => false,
    );
    if (this.diskSteps === steps) this.isSyncing = false;
    return isOk;
  }
}
