import type { ReactNode } from 'react';
import { NameQuestion } from '@/components/kit/NameQuestion';
import { useChange } from '@/hooks/useDiary';
import type { Result } from '@/lib/basics/result';
import { addPack } from '@/lib/diary/stickers';

type Props = { onAdded(id: string): void; onClose(): void };

export function NewPackQuestion({ onAdded, onClose }: Props): ReactNode {
  const change = useChange();

  async function create(name: string): Promise<Result<unknown>> {
    const saved = await change((diary, moment) => addPack(diary, name, moment));
    if (saved.ok) onAdded(saved.value.after.stickerPacks[0]!.id);
    return saved;
  }

  return (
    <NameQuestion
      title="New sticker pack"
      label="Pack name"
      answerFor={() => ({ label: 'Create' })}
      onSubmit={create}
      onClose={onClose}
    />
  );
}
