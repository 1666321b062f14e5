import type { ComponentProps, ReactNode } from 'react';
import { useMoneyStyle } from '@/hooks/useDiary';
import { bareText, typedAmount, type AmountInput } from '@/lib/basics/amountInput';
import { decimalsOf } from '@/lib/basics/currencies';
import { readAs } from '@/lib/views/amountNote';
import { TextField } from './TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'onChange'> & {
  amount: AmountInput;
  currency: string;
  onChange(amount: AmountInput): void;
};

/** A form row for an amount on the system keyboard, which says how it reads what is typed. */
export function MoneyField({ amount, currency, note, onChange, ...field }: Props): ReactNode {
  const style = useMoneyStyle();
  return (
    <TextField
      autoCorrect={false}
      inputMode={decimalsOf(currency) > 0 ? 'decimal' : 'numeric'}
      value={bareText(amount, style)}
      note={readAs(amount, currency, style) ?? note}
      onChangeText={(text) => onChange(typedAmount(text))}
      {...field}
    />
  );
}
