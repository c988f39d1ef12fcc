import { ROW_KINDS } from '@/stores/sync/tables';

/** A scripted `POST /sync` that applies every write and sends `rows`. */
export const answerSync =
  (rows = {}) =>
  ({ writes }) => [
    200,
    {
      outcomes: writes.map(({ opId }) => ({ opId, status: 'applied' })),
      rows: { ...Object.fromEntries(ROW_KINDS.map((kind) => [kind, []])), ...rows },
      cursor: {},
      hasMore: false,
      listIds: (rows.list ?? []).map(({ id }) => id),
    },
  ];
