import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { Copy } from '@/components/kit/Copy';
import { FieldError } from '@/components/kit/FieldError';
import type { UpdateEntry } from '@/hooks/entry/useEntryForm';
import { themedStyles } from '@/hooks/useColors';
import { useMoneyStyle } from '@/hooks/useDiary';
import { isBlank, prefilledAmount } from '@/lib/basics/amountInput';
import { showMoney } from '@/lib/basics/money';
import type { EntryValues } from '@/lib/diary/entry/values';
import { GUTTER, RADIUS, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { amountNote } from '@/lib/views/amountNote';
import { AmountField } from './AmountField';
import { CurrencyChoice } from './CurrencyChoice';

/** Beyond this many characters the amount needs the room of the other currencies' chips. */
const SHORT_AMOUNT = 6;

type Props = {
  values: EntryValues;
  error: string | undefined;
  update: UpdateEntry;
  onFocus(): void;
  onSubmit(): void;
};

/** The foot of the entry's card: currency, amount, and one line about them. */
export function AmountBox({ values, error, update, ...events }: Props): ReactNode {
  const styles = useStyles();
  const style = useMoneyStyle();
  const { amount, currency, share } = values;
  const offered = values.prefill?.offeredShare;
  const shortcuts = isBlank(amount) ? 2 : Number(amount.text.length <= SHORT_AMOUNT);
  return (
    <View style={styles.ground}>
      <View testID="amount-box" style={[styles.box, !!error && styles.refused]}>
        <View style={styles.row}>
          <CurrencyChoice currency={currency} shortcuts={shortcuts} update={update} />
          <AmountField
            amount={amount}
            currency={currency}
            autoFocus={!values.isEdit}
            onChange={(next) => update((entry) => ({ ...entry, amount: next }))}
            {...events}
          />
        </View>
        {error ? (
          <FieldError message={error} style={styles.trailing} />
        ) : (
          <Copy
            variant="small"
            tone="muted"
            aria-live="polite"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.note}
          >
            {amountNote(values, style)}
          </Copy>
        )}
        {offered?.currency === currency && isBlank(share) && (
          <View style={[styles.row, styles.trailing]}>
            <Chip
              icon="call-split"
              text={`Split again: my share ${showMoney(offered, style)}`}
              onPress={() => update((entry) => ({ ...entry, share: prefilledAmount(offered) }))}
              style={styles.offer}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { paddingHorizontal: GUTTER, paddingBottom: 2, backgroundColor: colors.background },
  box: {
    paddingLeft: 9,
    paddingRight: 15,
    paddingTop: 4,
    paddingBottom: 7,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  // The padding gives back what the outline takes, so that nothing moves.
  refused: {
    paddingLeft: 8,
    paddingRight: 14,
    paddingTop: 2,
    paddingBottom: 6,
    borderWidth: 2,
    borderTopWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  trailing: { justifyContent: 'flex-end' },
  note: { minHeight: 18, fontSize: 13, textAlign: 'right' },
  offer: { flexShrink: 1 },
}));
