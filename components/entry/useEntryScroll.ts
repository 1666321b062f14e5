import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { EntryForm } from '@/hooks/entry/useEntryForm';
import { useStableCallback } from '@/hooks/useStableCallback';

type ScrollProps = { ref: RefObject<ScrollView | null>; onLayout(): void; onContentSizeChange(): void };

/** Keeps the foot of the form in view while it is typed in, and when Save finds an error there. */
export function useEntryScroll({ errors, saveAttempts }: EntryForm, isTyping: boolean): ScrollProps {
  const ref = useRef<ScrollView>(null);

  const showErrors = useStableCallback(() => {
    if (errors.tagIds || errors.name || errors.memo) ref.current?.scrollToEnd();
  });
  useEffect(showErrors, [saveAttempts, showErrors]);

  function follow(): void {
    if (isTyping) ref.current?.scrollToEnd({ animated: false });
  }
  return { ref, onLayout: follow, onContentSizeChange: follow };
}
