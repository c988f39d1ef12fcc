import { captureFields, Device, entryFields, itemFields, join, listFields } from './device';
import type { InMemoryServer } from './in-memory-server';

/** Sam and Ana with a shared list, a deleted entry, an open invite, and an event with its capture. */
export async function seedHousehold(server: InMemoryServer) {
  const sam = new Device(server, await server.signIn('sam@example.com'));
  const ana = new Device(server, await server.signIn('ana@example.com', 'Europe/Berlin'));
  const listId = sam.create('list', { ...listFields(), aisleOrder: ['dairy', 'produce'] });
  sam.edit('entry', sam.create('entry', entryFields(listId, 'Tea')), { deleted: true });
  const milk = sam.create('entry', entryFields(listId, 'Milk'));
  const captureId = sam.create('capture', captureFields('Dentist\tThursday\nat 2pm\u2028with Zoë 🦷'));
  const times = { startAt: '2027-03-11T19:00:00.000Z', endAt: '2027-03-11T20:00:00.000Z' };
  sam.create('item', itemFields('Dentist', { type: 'event', captureId, ...times }));
  await sam.edit('profile', sam.userId, { displayName: 'Sam' }).sync();
  await join(sam, ana, listId);
  await ana.edit('entry', milk, { checked: true }).sync();
  await sam.must('POST', `/lists/${listId}/invites`);
  await sam.must('POST', '/device-tokens', { pushId: 'sams-phone', platform: 'ios' });
  await sam.sync();
  return { sam, ana, listId, milk };
}
