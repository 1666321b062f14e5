import { useMemo, useState, type ReactNode } from 'react';
import { CurrencyRow } from '@/components/currency/CurrencyRow';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Panel } from '@/components/kit/Panel';
import { PillSelector } from '@/components/kit/PillSelector';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { useDiary, useNow } from '@/hooks/useDiary';
import { balanceCurrencies, spareMoneyOf } from '@/lib/views/spareMoney';
import { Balances } from './Balances';
import { Breakdown } from './Breakdown';
import { StatementDayRow } from './StatementDayRow';

export function SpareMoneyScreen(): ReactNode {
  const diary = useDiary();
  const now = useNow();
  const held = balanceCurrencies(diary);
  const [currency, setCurrency] = useState(held[0] ?? diary.settings.defaultCurrency);
  const spare = useMemo(() => spareMoneyOf(diary, currency, now), [diary, currency, now]);
  const currencies = [...new Set([...held, currency])];
  return (
    <ScrollScreen title="Spare money">
      {currencies.length > 1 && (
        <PillSelector label="Currency shown" options={currencies} chosen={currency} onChoose={setCurrency} />
      )}
      {spare.balances.length > 0 ? (
        <Breakdown spare={spare} />
      ) : (
        <BlankSlate
          icon="wallet-outline"
          title="Enter a balance"
          text="Spare money is what you have now, less unpaid card spending and the recurring items and instalments still to come this month."
        />
      )}
      <Balances currency={currency} balances={spare.balances} />
      <Panel>
        <StatementDayRow day={diary.settings.cardStatementDay} />
        <CurrencyRow
          label="Currency"
          currency={currency}
          usual={[diary.settings.defaultCurrency, ...held]}
          onChoose={setCurrency}
        />
      </Panel>
    </ScrollScreen>
  );
}
