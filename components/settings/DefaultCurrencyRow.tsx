import { useState, type ReactNode } from 'react';
import { CurrencySheet } from '@/components/currency/CurrencySheet';
import { ActionRow } from '@/components/kit/ActionRow';
import { useChangeOrSay, useMoneyStyle } from '@/hooks/useDiary';
import { success } from '@/lib/basics/result';
import { withSettings } from '@/lib/diary/settings';

export function DefaultCurrencyRow(): ReactNode {
  const { defaultCurrency } = useMoneyStyle();
  const change = useChangeOrSay();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ActionRow
        icon="cash-multiple"
        label="Default currency"
        detail={defaultCurrency}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <CurrencySheet
          title="Default currency"
          chosen={defaultCurrency}
          onChoose={(code) => change((diary) => success(withSettings(diary, { defaultCurrency: code })))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
