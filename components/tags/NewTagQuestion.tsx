import type { ReactNode } from 'react';
import { NameQuestion } from '@/components/kit/NameQuestion';
import { useChange, useTags } from '@/hooks/useDiary';
import { success, type Result } from '@/lib/basics/result';
import type { Tag, TagGroup } from '@/lib/diary/shape';
import { addTag, namesake, withTagFields } from '@/lib/diary/tags';

type Props = { group: TagGroup; onAdded?(id: string): void; onClose(): void };

/** Adds a tag to a group, or offers to unhide the one that has its name. */
export function NewTagQuestion({ group, onAdded, onClose }: Props): ReactNode {
  const tags = useTags();
  const change = useChange();

  function hiddenTag(name: string): Tag | undefined {
    const tag = namesake(tags, { id: '', group, name });
    return tag?.hidden ? tag : undefined;
  }

  async function add(name: string): Promise<Result<unknown>> {
    const hidden = hiddenTag(name);
    const saved = await change((diary, { makeId }) =>
      hidden
        ? success(withTagFields(diary, hidden.id, { hidden: false }))
        : addTag(diary, { id: makeId(), group, name }),
    );
    const tag = saved.ok && namesake(saved.value.after.tags, { id: '', group, name });
    if (tag) onAdded?.(tag.id);
    return saved;
  }

  return (
    <NameQuestion
      title={`New ${group} tag`}
      label="Tag name"
      answerFor={(name) => {
        const hidden = hiddenTag(name);
        return hidden
          ? { label: 'Unhide', text: `“${hidden.name}” already exists and is hidden.` }
          : { label: 'Add' };
      }}
      onSubmit={add}
      onClose={onClose}
    />
  );
}
