import { exportLinkSchema } from '@organizer/shared';
import { z } from 'zod';
import { API_URL, request } from '../http';

export const deleteAccount = (): Promise<unknown> =>
  request(z.unknown(), { method: 'DELETE', url: '/account' });

/** An address that downloads the account's data without a session, for two minutes. */
export async function postExportLink(): Promise<string> {
  const url = '/account/export/links';
  const { token } = await request(exportLinkSchema, { method: 'POST', url });
  return `${API_URL}${url}/${token}`;
}
