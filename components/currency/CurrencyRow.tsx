import { useState, type ReactNode } from 'react';
import { ActionRow } from '@/components/kit/ActionRow';
import { CurrencySheet } from './CurrencySheet';

type Props = { label: string; currency: string; usual?: readonly string[]; onChoose(code: string): void };

/** A row that shows a currency and opens the list of them, for a Panel. */
export function CurrencyRow({ label, currency, usual, onChoose }: Props): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ActionRow icon="cash-multiple" label={label} detail={currency} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <CurrencySheet
          title={label}
          chosen={currency}
          usual={usual}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
