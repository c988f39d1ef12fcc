interface PushMessage {
  title: string;
  body: string;
  /** The members who are to be told, and their registered devices. */
  userIds: string[];
  pushIds: string[];
}

export abstract class PushSender {
  abstract register(userId: string, pushId: string): Promise<void>;
  abstract notifyList(listId: string, message: PushMessage): Promise<void>;
}

const KEPT_RECORDS = 100;

function keep<Record>(records: Record[], record: Record): Promise<void> {
  if (records.push(record) > KEPT_RECORDS) records.shift();
  return Promise.resolve();
}

/** There is no push vendor: this remembers the latest calls and delivers nothing. */
export class RecordingPushSender extends PushSender {
  readonly registrations: { userId: string; pushId: string }[] = [];
  readonly messages: (PushMessage & { listId: string })[] = [];

  register(userId: string, pushId: string): Promise<void> {
    return keep(this.registrations, { userId, pushId });
  }

  notifyList(listId: string, message: PushMessage): Promise<void> {
    return keep(this.messages, { listId, ...message });
  }
}
