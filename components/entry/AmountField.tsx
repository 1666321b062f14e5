import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BareInput } from '@/components/kit/BareInput';
import { useMoneyStyle } from '@/hooks/useDiary';
import { editAtCaret, showAmountInput, typedAmount, type AmountInput } from '@/lib/basics/amountInput';

const LARGEST_FONT = 34;
const SMALLEST_FONT = 13;
/** A bold digit's width, as a part of the font size. */
const DIGIT_WIDTH = 0.6;

type Props = {
  amount: AmountInput;
  currency: string;
  autoFocus: boolean;
  onChange(amount: AmountInput): void;
  onFocus(): void;
};

/** A real input, for paste and a hardware keyboard, that never calls up the system's keyboard. */
export function AmountField({ amount, currency, autoFocus, onChange, onFocus }: Props): ReactNode {
  const style = useMoneyStyle();
  const [width, setWidth] = useState(200);
  const hasSelection = useRef(false);
  const shown = showAmountInput(amount, currency, style);
  const fitting = Math.floor(width / ((shown.length + 0.5) * DIGIT_WIDTH));
  return (
    <BareInput
      aria-label="Amount"
      placeholder="0"
      value={shown}
      autoFocus={autoFocus}
      autoCorrect={false}
      inputMode="none"
      onFocus={onFocus}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        hasSelection.current = selection.end > selection.start;
      }}
      onChangeText={(text) =>
        onChange(hasSelection.current ? typedAmount(text) : editAtCaret(amount, text, currency, style))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      maxFontSizeMultiplier={1}
      style={[styles.input, { fontSize: Math.max(SMALLEST_FONT, Math.min(LARGEST_FONT, fitting)) }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, height: 46, textAlign: 'right', fontWeight: '700', fontVariant: ['tabular-nums'] },
});
