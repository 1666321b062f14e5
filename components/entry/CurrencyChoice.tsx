import { memo, useState, type ReactNode } from 'react';
import { CurrencySheet } from '@/components/currency/CurrencySheet';
import { Chip } from '@/components/kit/Chip';
import type { UpdateEntry } from '@/hooks/entry/useEntryForm';
import { useDiary, useMoneyStyle, useToday } from '@/hooks/useDiary';
import { withCurrency } from '@/lib/diary/entry/values';
import { recentCurrencies } from '@/lib/views/recent';

type Props = {
  currency: string;
  /** How many other currencies of the last days there is room for. */
  shortcuts: number;
  update: UpdateEntry;
};

export const CurrencyChoice = memo(function CurrencyChoice({
  currency,
  shortcuts,
  update,
}: Props): ReactNode {
  const style = useMoneyStyle();
  const [isChoosing, setChoosing] = useState(false);
  const usual = [...new Set([style.defaultCurrency, ...recentCurrencies(useDiary(), useToday())])];
  const choose = (code: string): void => update((values) => withCurrency(values, code, style));
  return (
    <>
      <Chip
        text={currency}
        trailingIcon="chevron-down"
        aria-label={`Currency, ${currency}`}
        onPress={() => setChoosing(true)}
      />
      {usual
        .filter((code) => code !== currency)
        .slice(0, shortcuts)
        .map((code) => (
          <Chip key={code} text={code} aria-label={`Switch to ${code}`} onPress={() => choose(code)} />
        ))}
      {isChoosing && (
        <CurrencySheet
          title="Currency"
          chosen={currency}
          usual={usual}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
});
