import { useMemo, useState } from 'react';
import type { Sticker, StickerPack } from '@/lib/diary/shape';
import { stickersIn } from '@/lib/diary/stickers';
import { useDiaryPart } from '../useDiary';

type Packs = {
  packs: readonly StickerPack[];
  /** The first, until another is chosen. Undefined only when there is no pack. */
  chosen: StickerPack | undefined;
  /** Of the chosen pack. */
  stickers: readonly Sticker[];
  choose(id: string): void;
};

export function usePacks(): Packs {
  const packs = useDiaryPart((diary) => diary.stickerPacks);
  const all = useDiaryPart((diary) => diary.stickers);
  const [chosenId, choose] = useState<string>();
  const chosen = packs.find(({ id }) => id === chosenId) ?? packs[0];
  const stickers = useMemo(() => (chosen ? stickersIn(all, chosen.id) : []), [all, chosen]);
  return { packs, chosen, stickers, choose };
}
