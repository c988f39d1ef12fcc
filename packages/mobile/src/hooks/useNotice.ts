import { clearNotice, useNoticeStore, type Notice } from '@/stores/notice.store';

export function useNotice(): { notice: Notice | null; undo: () => void } {
  const notice = useNoticeStore((state) => state.notice);
  return {
    notice,
    undo() {
      clearNotice();
      notice?.undo?.();
    },
  };
}
