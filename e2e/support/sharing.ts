import type { Page } from '@playwright/test';
import { newEntry, newList, type Account } from './account';
import { HOME_NETWORK_HOST } from './browser';
import type { Server } from './server';

export const entry = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** Makes the list "Shopping" and gives its id. */
export async function shopping(account: Account, texts: string[]) {
  const list = newList('Shopping', 'general');
  await account.write([list, ...texts.map((text, position) => newEntry(list.rowId, text, { position }))]);
  return list.rowId;
}

/** The path of a new invite link. */
export async function inviteTo(owner: Account, listId: string) {
  return `/join/${(await owner.call('POST', `/lists/${listId}/invites`)).token}`;
}

/** The same server under a name that the browser does not count as secure. */
export const onPlainHttp = ({ url }: Server) => `http://${HOME_NETWORK_HOST}:${new URL(url).port}`;

export async function joinList(guest: Account, owner: Account, listId: string) {
  await guest.call('POST', `${(await inviteTo(owner, listId)).replace('join', 'invites')}/accept`);
}
