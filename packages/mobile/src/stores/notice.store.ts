import { create } from 'zustand';
import { announce } from '@/lib/announce';

const NOTICE_MS = 5000;

export interface Notice {
  message: string;
  undo?: () => unknown;
  /** About what someone else did. */
  isQuiet?: boolean;
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function clearNotice(): void {
  clearTimeout(timer);
  useNoticeStore.setState({ notice: null });
}

function show(notice: Notice): void {
  clearTimeout(timer);
  timer = setTimeout(clearNotice, NOTICE_MS);
  useNoticeStore.setState({ notice });
  announce(notice.message);
}

/** Says what happened in one line, on screen and aloud, with Undo for five seconds when there is one. */
export function say(message: string, undo?: () => unknown): void {
  show({ message, undo });
}

export function sayQuietly(message: string): void {
  show({ message, isQuiet: true });
}
