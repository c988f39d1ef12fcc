/** What the platform's recogniser can do for us right now. */
export interface RecognizerPlan {
  lang: string;
  /** Ask for recognition on the device. */
  isOnDevice: boolean;
  mayLeaveDevice: boolean;
  canDownloadModel: boolean;
}

export type RecognizerEvent =
  | { type: 'result'; text: string; isFinal: boolean }
  /** From 0 to 1. */
  | { type: 'level'; level: number }
  | { type: 'error'; code: string }
  | { type: 'end' };

/** One run of the platform's recogniser, which may end at any moment. */
export interface RecognizerRun {
  stop: () => void;
  /** No event follows. */
  abort: () => void;
}
