import type { CreatedBackup } from '@/hooks/archive/useOutgoingFile';
import { counted } from '@/lib/basics/text';

type Manifest = CreatedBackup['manifest'];

/** "120 records, 80 photos and 4 stickers". */
export function contentsOf({ counts }: Manifest): string {
  return `${counted(counts.records, 'record')}, ${counted(counts.photos, 'photo')} and ${counted(counts.stickers, 'sticker')}`;
}

export function lossesOf({ lost }: Manifest): string | undefined {
  if (lost.length === 0) return undefined;
  return `It lacks ${counted(lost.length, 'image file that was', 'image files that were')} already missing or damaged. Every record is in it.`;
}
