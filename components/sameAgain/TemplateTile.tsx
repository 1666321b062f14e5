import type { ReactNode } from 'react';
import type { TapProps } from '@/components/kit/Tap';
import { useShowMoney, useTags } from '@/hooks/useDiary';
import type { Template } from '@/lib/diary/shape';
import { distinction, titleOf } from '@/lib/views/titles';
import { Tile } from './Tile';

type Props = TapProps & { template: Template; among: readonly Template[]; isChosen?: boolean };

export function TemplateTile({ template: { last, count, photo }, among, ...rest }: Props): ReactNode {
  const tags = useTags();
  const title = titleOf(tags, last);
  const ownTags = distinction(
    tags,
    last,
    among.map((other) => other.last),
  );
  const details = [useShowMoney()(last), ownTags].filter(Boolean);
  const times = `×${count}`;
  const spoken = [title, times, ...details, ...(rest.isChosen ? ['chosen'] : [])];
  return (
    <Tile
      aria-label={`Same again: ${spoken.join(', ')}`}
      photo={photo}
      tagIds={last.tagIds}
      title={title}
      suffix={times}
      detail={details.join(' · ')}
      {...rest}
    />
  );
}
