import { z } from 'zod';
import { request } from '../http';

export const deleteAccount = (): Promise<unknown> =>
  request(z.unknown(), { method: 'DELETE', url: '/account' });
