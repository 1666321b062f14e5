import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A click takes the focus to its button. Digits typed after it still belong to `input`. */
export function useStrayDigits(input: RefObject<TextInput | null>): void {
  useEffect(() => {
    function onKeyDown({ key, target }: KeyboardEvent): void {
      const isTaken =
        (target as Element).matches('input, textarea') || document.querySelector('[aria-modal]');
      if (!isTaken && /^([\d.,]|Backspace)$/.test(key)) input.current?.focus();
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [input]);
}
