import { useState, type ReactNode } from 'react';
import { ActionRow } from '@/components/kit/ActionRow';
import type { GlyphName } from '@/components/kit/Glyph';
import { Panel } from '@/components/kit/Panel';
import { useShowMoney, useToday } from '@/hooks/useDiary';
import { dayOf, stampOf } from '@/lib/basics/time';
import { dateLabel } from '@/lib/basics/timeLabels';
import type { Balance } from '@/lib/diary/shape';
import type { DatedBalance } from '@/lib/views/spareMoney';
import { BalanceQuestion } from './BalanceQuestion';

type Row = { means: Balance['means']; label: string; icon: GlyphName; prompt: string };

const ROWS: Row[] = [
  { means: 'cash', label: 'Cash', icon: 'cash', prompt: 'No balance yet' },
  {
    means: 'bank',
    label: 'Bank',
    icon: 'bank-outline',
    prompt: 'No balance yet · for debit and transfers',
  },
  { means: 'easypay', label: 'Easy-pay', icon: 'cellphone', prompt: 'No balance yet' },
];

type Props = { currency: string; balances: readonly DatedBalance[] };

export function Balances({ currency, balances }: Props): ReactNode {
  const show = useShowMoney();
  const today = useToday();
  const [asked, setAsked] = useState<Row>();
  const balanceOf = (row: Row): DatedBalance | undefined => balances.find(({ means }) => means === row.means);

  function detailOf(row: Row): string {
    const balance = balanceOf(row);
    if (!balance) return row.prompt;
    const asOf = `${show(balance)} as of ${dateLabel(dayOf(stampOf(new Date(balance.updatedAt))), today)}`;
    if (balance.spentSince === 0) return asOf;
    return `${asOf}\n${show({ amount: balance.spentSince, currency })} recorded since, not in the sum`;
  }

  return (
    <>
      <Panel>
        {ROWS.map((row) => (
          <ActionRow
            key={row.means}
            icon={row.icon}
            label={row.label}
            detail={detailOf(row)}
            onPress={() => setAsked(row)}
          />
        ))}
      </Panel>
      {asked && (
        <BalanceQuestion
          title={`${asked.label}, in ${currency}`}
          pocket={{ means: asked.means, currency }}
          balance={balanceOf(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
