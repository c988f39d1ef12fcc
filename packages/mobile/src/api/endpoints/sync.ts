import { syncResponseSchema, type SyncRequest, type SyncResponse } from '@organizer/shared';
import { request } from '../http';

export const postSync = (data: SyncRequest): Promise<SyncResponse> =>
  request(syncResponseSchema, { method: 'POST', url: '/sync', data });
