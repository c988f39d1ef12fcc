export type NotifyPermission = 'granted' | 'unasked' | 'denied';

export type AnswerKind = 'open' | 'done' | 'snooze';

export interface Alarm {
  id: string;
  time: number;
  title: string;
  body: string;
  /** It has no Done and no Snooze. */
  onlyOpens?: boolean;
}

export interface NotifierEvents {
  onRing: () => void;
  onAnswer: (alarmId: string, kind: AnswerKind) => void;
}

/** The platform's way to ring at a set time. Only the reconciler schedules through it. */
export interface Notifier {
  /** In a browser the page itself rings: only while it is open, but also without permission. */
  ringsInPage: boolean;
  permission(): Promise<NotifyPermission>;
  askPermission(): Promise<unknown>;
  /** Null where an app cannot open the system's settings. */
  openSettings: (() => Promise<unknown>) | null;
  scheduledIds(): Promise<string[]>;
  /** Replaces an alarm with the same id. */
  schedule(alarm: Alarm): Promise<unknown>;
  cancel(id: string): Promise<unknown>;
  /** Those that have rung and are still showing. */
  shownIds(): Promise<string[]>;
  dismiss(id: string): Promise<unknown>;
  /** Returns what stops the listening. */
  listen(events: NotifierEvents): () => void;
}
