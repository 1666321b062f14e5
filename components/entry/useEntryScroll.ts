import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { EntryForm } from '@/hooks/entry/useEntryForm';
import { useStableCallback } from '@/hooks/useStableCallback';

const ALWAYS_IN_VIEW = ['amount', 'currency', 'occurredAt'];

type ScrollProps = { ref: RefObject<ScrollView | null>; onLayout(): void; onContentSizeChange(): void };

/** Keeps the foot of the form in view while it is typed in, and when Save finds an error there. */
export function useEntryScroll({ errors, saveAttempts }: EntryForm, isTyping: boolean): ScrollProps {
  const ref = useRef<ScrollView>(null);

  const showErrors = useStableCallback(() => {
    const isBelowAmount = Object.entries(errors).some(
      ([field, error]) => error && !ALWAYS_IN_VIEW.includes(field),
    );
    if (isBelowAmount) ref.current?.scrollToEnd();
  });
  useEffect(showErrors, [saveAttempts, showErrors]);

  function follow(): void {
    if (isTyping) ref.current?.scrollToEnd({ animated: false });
  }
  return { ref, onLayout: follow, onContentSizeChange: follow };
}
