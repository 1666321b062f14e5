import type { ReactNode } from 'react';
import { CurrencyRow } from '@/components/currency/CurrencyRow';
import { useChangeOrSay, useMoneyStyle } from '@/hooks/useDiary';
import { success } from '@/lib/basics/result';
import { withSettings } from '@/lib/diary/settings';

export function DefaultCurrencyRow(): ReactNode {
  const change = useChangeOrSay();
  return (
    <CurrencyRow
      label="Default currency"
      currency={useMoneyStyle().defaultCurrency}
      onChoose={(defaultCurrency) => change((diary) => success(withSettings(diary, { defaultCurrency })))}
    />
  );
}
