import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionRow } from '@/components/kit/ActionRow';
import { Panel } from '@/components/kit/Panel';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { tagGlyph } from '@/components/photo/tagGlyph';
import { useChangeOrSay, useShowMoney, useTags, useToday } from '@/hooks/useDiary';
import { success } from '@/lib/basics/result';
import { dateLabel } from '@/lib/basics/timeLabels';
import { nextDay } from '@/lib/diary/recurring/catchUp';
import { setItemActive } from '@/lib/diary/recurring/items';
import type { Recurring } from '@/lib/diary/shape';
import { titleOf } from '@/lib/views/titles';

type Props = { item: Recurring };

export function ItemCard({ item }: Props): ReactNode {
  const show = useShowMoney();
  const today = useToday();
  const change = useChangeOrSay();
  const { id, splitShare, currency } = item;
  const title = titleOf(useTags(), item);
  const figure = splitShare ? `${show({ amount: splitShare, currency })} of ${show(item)}` : show(item);
  return (
    <Panel>
      <ActionRow
        icon={tagGlyph(item.tagIds)}
        label={title}
        detail={`${figure} · day ${item.dayOfMonth}`}
        onPress={() => router.navigate({ pathname: '/recurring/[id]', params: { id } })}
      />
      <SwitchRow
        label="Active"
        subject={title}
        detail={
          item.active ? `Next on ${dateLabel(nextDay(item), today)}` : 'Nothing is recorded while it is off'
        }
        isOn={item.active}
        onChange={(active) => change((diary, moment) => success(setItemActive(diary, id, active, moment)))}
      />
    </Panel>
  );
}
