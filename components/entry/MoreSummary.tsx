import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { FieldError } from '@/components/kit/FieldError';
import { useMoneyStyle } from '@/hooks/useDiary';
import { showAmountInput } from '@/lib/basics/amountInput';
import type { EntryValues } from '@/lib/diary/entry/values';
import { moneyNotes } from '@/lib/views/amountNote';

type Props = { values: EntryValues; error: string | undefined };

/** What the entry comes to, as it is typed. The sheet covers the amount, so its error shows here too. */
export function MoreSummary({ values, error }: Props): ReactNode {
  const style = useMoneyStyle();
  const notes = moneyNotes(values, style);
  const amount = showAmountInput(values.amount, values.currency, style);
  const whole =
    notes && !notes.isShared ? (notes.payments ?? 'The whole amount') : `of ${notes?.payments ?? amount}`;
  return (
    <View aria-live="polite" style={styles.summary}>
      <Copy variant="title" tone={notes ? 'text' : 'muted'} style={styles.centred}>
        {notes?.countsAs ?? 'Counts as …'}
      </Copy>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Copy variant="small" tone="muted" style={styles.centred}>
          {amount ? whole : 'No amount yet'}
        </Copy>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  centred: { textAlign: 'center' },
});
