import { rowsSchema, syncResponseSchema, type SyncRequest, type SyncResponse } from '@organizer/shared';
import { request } from '../http';
import { localItemSchema, localProfileSchema } from '../local-zones';

const answerSchema = syncResponseSchema.extend({
  rows: rowsSchema.extend({ profile: localProfileSchema.array(), item: localItemSchema.array() }),
});

export const postSync = (data: SyncRequest): Promise<SyncResponse> =>
  request(answerSchema, { method: 'POST', url: '/sync', data });
