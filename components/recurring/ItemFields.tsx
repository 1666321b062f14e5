import type { ReactNode } from 'react';
import { CurrencyRow } from '@/components/currency/CurrencyRow';
import { MoneyField } from '@/components/kit/MoneyField';
import { Panel } from '@/components/kit/Panel';
import { TextField } from '@/components/kit/TextField';
import { useMoneyStyle } from '@/hooks/useDiary';
import type { ItemForm } from '@/hooks/useItemForm';
import { withItemCurrency, type ItemValues } from '@/lib/diary/recurring/form';

type Props = { form: ItemForm };

export function ItemFields({ form: { values, errors, update } }: Props): ReactNode {
  const separators = useMoneyStyle();
  const set = (fields: Partial<ItemValues>): void => update((item) => ({ ...item, ...fields }));
  return (
    <Panel>
      <TextField
        label="Name"
        placeholder="Optional"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <MoneyField
        label="Amount"
        amount={values.amount}
        currency={values.currency}
        error={errors.amount}
        onChange={(amount) => set({ amount })}
      />
      <MoneyField
        label="My share"
        placeholder="All of it"
        amount={values.share}
        currency={values.currency}
        error={errors.share}
        onChange={(share) => set({ share })}
      />
      <TextField
        label="Day of month"
        inputMode="numeric"
        note="A shorter month uses its last day"
        value={values.day}
        error={errors.day}
        onChangeText={(day) => set({ day })}
      />
      <CurrencyRow
        label="Currency"
        currency={values.currency}
        onChoose={(code) => update((item) => withItemCurrency(item, code, separators))}
      />
    </Panel>
  );
}
