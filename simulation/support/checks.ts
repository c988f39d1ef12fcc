import { expect } from 'vitest';
import type { Deed } from './tab';
import type { World } from './world';

const TICK_WINS_WITHIN_MS = 10_000;

/** By op id: null for a write that the server applied, or its reason for refusing it. */
async function outcomesOf({ server, deeds }: World) {
  const userIds = [...new Set(deeds.map(({ userId }) => userId))];
  const outcomes = await server.db.outcome.findMany({ where: { userId: { in: userIds } } });
  for (const { opId, userId } of outcomes) {
    expect(userId, 'a write arrives as its author').toBe(deeds.find((deed) => deed.opId === opId)!.userId);
  }
  return new Map(outcomes.map(({ opId, refusal }) => [opId, refusal]));
}

export async function checkConverged(world: World) {
  for (const { view, profile } of world.tabs) {
    expect(view.pendingIds).toEqual(new Set());
    expect(view.tables).toEqual(await world.truth(profile.id));
  }
}

/** Each write that the app called stored was applied, or is in "Not saved" on its device with its text. */
export async function checkNothingVanished(world: World) {
  const outcomes = await outcomesOf(world);
  const unapplied = world.deeds.filter(({ opId, safeAt }) => safeAt && outcomes.get(opId) !== null);
  for (const { tab, userId, opId, fields } of unapplied) {
    const author = world.users.find(({ id }) => id === userId)!;
    const { view } = await world.open(author, tab.device);
    world.tabs.pop();
    const notSaved = view.refused.find(({ write }) => write.opId === opId);
    expect(notSaved?.write.fields, `write ${opId} is in "Not saved"`).toEqual(fields);
  }
}

const isSameQueue = (a: Deed, b: Deed) => a.tab.device === b.tab.device && a.userId === b.userId;

/** A write that is not stored, as on a full disk, is unknown to another tab or a restarted app, which may pass it. */
const mayOvertake = (later: Deed, earlier: Deed) =>
  isSameQueue(later, earlier) &&
  later.time > earlier.time &&
  (earlier.safeAt === undefined || (later.tab !== earlier.tab && earlier.safeAt >= later.time));

const CONTESTED = { item: ['title'], entry: ['text', 'checked'], profile: ['displayName'] };

/**
 * Each field ends with the value of the truly last write, whatever the devices' clocks said. An earlier one
 * may win only by its time in transit or as a close tick, and never over a later one from its own device.
 */
export async function checkWinners(world: World) {
  const outcomes = await outcomesOf(world);
  const applied = world.deeds.filter(({ opId }) => outcomes.get(opId) === null);
  for (const userId of new Set(applied.map((deed) => deed.userId))) {
    const truth = await world.truth(userId);
    for (const [kind, names] of Object.entries(CONTESTED)) {
      for (const [row, name] of [...truth[kind].values()].flatMap((each) =>
        names.map((name) => [each, name]),
      )) {
        const rivals = applied.filter(({ rowId, fields }) => rowId === row.id && name in fields);
        if (rivals.some((deed) => rivals.some((rival) => mayOvertake(rival, deed)))) continue;
        const mayWin = (deed: Deed) => {
          const lead = world.network.delays.get(deed.opId)! + (row[name] === true ? TICK_WINS_WITHIN_MS : 0);
          return !rivals.some((rival) => rival.time > deed.time + (isSameQueue(deed, rival) ? 0 : lead));
        };
        const possible = rivals.filter(mayWin).map(({ fields }) => fields[name]);
        if (rivals.length > 0) expect(possible, `${name} of ${kind} ${row.id}`).toContain(row[name]);
      }
    }
  }
}
