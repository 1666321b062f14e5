import { create } from 'zustand';
import type { Result } from '@/lib/basics/result';

type Reversible = { takeBack(): Promise<Result<unknown>>; letGo(): void };
export type Notice = { text: string; undo?: Reversible };

const NOTICE_MS = 8_000;

/** The one line at the foot of the screen. An Undo lasts as long as its notice. */
export const useNoticeState = create<{ notice?: Notice }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

function swapNotice(notice: Notice | undefined): Notice | undefined {
  const shown = useNoticeState.getState().notice;
  clearTimeout(timer);
  if (notice) timer = setTimeout(dismissNotice, NOTICE_MS);
  useNoticeState.setState({ notice });
  return shown;
}

export function announce(text: string, undo?: Reversible): void {
  swapNotice({ text, undo })?.undo?.letGo();
}

export function dismissNotice(): void {
  swapNotice(undefined)?.undo?.letGo();
}

export async function undoNotice(): Promise<void> {
  const undo = swapNotice(undefined)?.undo;
  if (!undo) return;
  const undone = await undo.takeBack();
  if (undone.ok) undo.letGo();
  else announce(undone.reason, undo);
}
