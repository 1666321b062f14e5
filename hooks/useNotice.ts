import { useNoticeState, type Notice } from '@/lib/state/notices';

export { announce, undoNotice } from '@/lib/state/notices';

export function useNotice(): Notice | undefined {
  return useNoticeState((state) => state.notice);
}
