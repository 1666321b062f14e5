import { useState, type ReactNode } from 'react';
import { useChange, useDiary } from '@/hooks/useDiary';
import type { Change } from '@/lib/diary/change';
import type { Diary } from '@/lib/diary/shape';
import { Question } from './Question';
import { WorkStatus, type Work } from './WorkStatus';

type Props = {
  title: string;
  /** Says what else the removal touches. */
  noteFor(diary: Diary): string;
  removal: Change;
  onClose(): void;
};

/** Asks before a removal that has no Undo, and stays open until it is on disk. */
export function RemovalQuestion({ title, noteFor, removal, onClose }: Props): ReactNode {
  const change = useChange();
  const diary = useDiary();
  const [note] = useState(() => noteFor(diary));
  const [work, setWork] = useState<Work>({});

  async function remove(): Promise<void> {
    if (work.progress) return;
    setWork({ progress: 'Deleting' });
    const removed = await change(removal);
    if (removed.ok) onClose();
    else setWork({ error: removed.reason });
  }

  return (
    <Question
      title={title}
      text={note}
      answers={[{ label: 'Delete', onPress: () => void remove() }]}
      onCancel={() => !work.progress && onClose()}
    >
      <WorkStatus {...work} />
    </Question>
  );
}
