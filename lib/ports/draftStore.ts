import type { Draft } from '@/lib/diary/entry/draft';

export type DraftStore = {
  read(): Promise<readonly Draft[]>;
  write(drafts: readonly Draft[]): Promise<void>;
};
