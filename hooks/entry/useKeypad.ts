import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { pressKey, type AmountInput, type AmountKey } from '@/lib/basics/amountInput';
import { useMoneyStyle } from '../useDiary';
import { useStableCallback } from '../useStableCallback';
import type { EntryForm } from './useEntryForm';

export type TextFieldName = 'name' | 'memo';

type KeypadState = {
  /** The field that has the system keyboard, to which the keypad gives way. */
  typingIn?: TextFieldName;
  /** Why the last key was refused. */
  refusal?: string;
  press(key: AmountKey): void;
  giveWay(field: TextFieldName): void;
  comeBack(): void;
};

export function useKeypad({ values, latest, update }: EntryForm): KeypadState {
  const separators = useMoneyStyle();
  const [typingIn, setTypingIn] = useState<TextFieldName>();
  const [refused, setRefused] = useState<{ at: AmountInput; currency: string; reason: string }>();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setTypingIn(undefined));
    return () => subscription.remove();
  }, []);

  return {
    typingIn,
    refusal:
      refused?.at === values.amount && refused.currency === values.currency ? refused.reason : undefined,
    giveWay: setTypingIn,
    comeBack: useStableCallback(() => setTypingIn(undefined)),
    press: useStableCallback((key) => {
      const { amount, currency } = latest();
      const next = pressKey(amount, key, currency, separators);
      if (next.ok) update((entry) => ({ ...entry, amount: next.value }));
      else setRefused({ at: amount, currency, reason: next.reason });
    }),
  };
}
