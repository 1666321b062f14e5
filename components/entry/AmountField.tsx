import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { BareInput } from '@/components/kit/BareInput';
import { putKeyboardAway } from '@/components/kit/Keyboard';
import { useMoneyStyle } from '@/hooks/useDiary';
import { editAtCaret, showAmountInput, type AmountInput } from '@/lib/basics/amountInput';
import { useStrayDigits } from './useStrayDigits';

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
  onSubmit(): void;
};

/** A real input, for paste and a hardware keyboard, that never calls up the system's keyboard. */
export function AmountField({ amount, currency, autoFocus, onChange, onFocus, onSubmit }: Props): ReactNode {
  const style = useMoneyStyle();
  const [width, setWidth] = useState(200);
  const input = useRef<TextInput>(null);
  const selected = useRef<{ start: number; end: number; shown: string }>(undefined);
  useStrayDigits(input);
  const shown = showAmountInput(amount, currency, style);
  const fitting = Math.floor(width / ((shown.length + 0.5) * DIGIT_WIDTH));
  return (
    <BareInput
      ref={input}
      aria-label="Amount"
      placeholder="0"
      value={shown}
      autoFocus={autoFocus}
      autoCorrect={false}
      inputMode="none"
      onFocus={() => {
        putKeyboardAway();
        onFocus();
      }}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        selected.current = selection.end > selection.start ? { ...selection, shown } : undefined;
      }}
      onChangeText={(text) => {
        const selection = selected.current?.shown === shown ? selected.current : undefined;
        onChange(editAtCaret(amount, text, currency, style, selection));
      }}
      onSubmitEditing={onSubmit}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      maxFontSizeMultiplier={1}
      style={[styles.input, { fontSize: Math.max(SMALLEST_FONT, Math.min(LARGEST_FONT, fitting)) }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, height: 46, textAlign: 'right', fontWeight: '700', fontVariant: ['tabular-nums'] },
});
