import { setImmediate as untilIdle } from 'node:timers/promises';
import type { Profile } from '@organizer/shared';
import { emptyRowMaps, ROW_KINDS } from '@/stores/sync/tables';
import { InvitesService } from '../../packages/api/src/modules/invites/invites.service';
import { MembersService } from '../../packages/api/src/modules/members/members.service';
import { PullService } from '../../packages/api/src/modules/sync/pull.service';
import type { InMemoryServer } from '../../packages/api/test/in-memory-server';
import { Dice } from './dice';
import { Disk } from './disk';
import { Network } from './network';
import { Tab, type Deed, type Device } from './tab';

export { untilIdle };

/** The app's real engine on made-up devices, and the real services behind a made-up network. */
export class World {
  readonly dice: Dice;
  readonly network: Network;
  readonly users: Profile[] = [];
  readonly tabs: Tab[] = [];
  readonly deeds: Deed[] = [];
  readonly ids: string[] = [];

  constructor(
    readonly server: InMemoryServer,
    seed: number | string,
    pageRows = 1000,
  ) {
    this.dice = new Dice(seed);
    this.network = new Network(server);
    server.app.get(PullService).pageRows = pageRows;
  }

  newId() {
    this.ids.push(this.dice.id());
    return this.ids.at(-1)!;
  }

  /** Made by hand, because the order of pages depends on the user's id and a seed must repeat it. */
  async newUser(): Promise<Profile> {
    const { db, clock, signIn } = this.server;
    const { id, rev } = await db.scope.create({ data: { id: this.dice.id(), rev: 1 } });
    const fields = { email: `${id}@example.com`, homeZone: 'UTC', displayName: '', defaultReminderMin: 10 };
    const stamps = { createdAt: clock.date(), updatedAt: clock.date(), contenders: {} };
    await db.user.create({ data: { id, rev, ...fields, ...stamps } });
    const { profile } = await signIn(fields.email);
    this.users.push(profile);
    return profile;
  }

  newDevice({ isBrowser = false, clockErrorMs = 0 } = {}): Device {
    return { id: this.dice.id(), disk: new Disk(isBrowser), clockErrorMs };
  }

  async open(profile: Profile, device = this.newDevice()) {
    const tab = new Tab(this, device, profile);
    this.tabs.push(tab);
    await this.offline(tab.start());
    return tab;
  }

  async join(owner: Profile, listId: string, guest: Profile) {
    const invites = this.server.app.get(InvitesService);
    await invites.accept(guest.id, (await invites.create(owner.id, listId)).token);
  }

  remove(owner: Profile, listId: string, guest: Profile) {
    return this.server.app.get(MembersService).remove(owner.id, listId, guest.id);
  }

  /** Lets the disks work until nothing is left for them to do, while the network stands still. */
  async offline<Result>(work?: Promise<Result>) {
    for (await untilIdle(); this.tabs.some(({ diskSteps }) => diskSteps.length > 0); await untilIdle()) {
      for (const { diskSteps } of this.tabs) diskSteps.shift()?.();
    }
    return work;
  }

  /** Lets the disks and a faultless network work until all is quiet. */
  async online<Result>(work?: Promise<Result>) {
    const { network } = this;
    for (await this.offline(); network.requests.length + network.answers.length > 0; await this.offline()) {
      for (const message of network.requests.splice(0)) await network.deliver(message);
      for (const { arrive } of network.answers.splice(0)) arrive();
    }
    return work;
  }

  /** Everything that the server holds for a user. */
  async truth(userId: string) {
    const tables = emptyRowMaps();
    for (let page = { cursor: {}, hasMore: true }; page.hasMore;) {
      const { rows } = (page = await this.server.app.get(PullService).pull(userId, page.cursor));
      for (const kind of ROW_KINDS) for (const row of rows[kind]) tables[kind].set(row.id, row);
    }
    return tables;
  }
}
