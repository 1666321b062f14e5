import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useAskBeforeReload, useBrowserBack } from '@/components/kit/browserLeaving';
import { Question } from '@/components/kit/Question';
import { goBack } from '@/hooks/navigation';
import type { ClosingWrite } from '@/hooks/useClosingWrite';

type Props = {
  subject: 'record' | 'item';
  hasUnsavedEdit: boolean;
  isSaving: boolean;
  phase: ClosingWrite['phase'];
};

/** Asks before a changed edit is left, by whatever way, and keeps the screen until a write is over. */
export function LeaveGuard({ subject, hasUnsavedEdit, isSaving, phase }: Props): ReactNode {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState<{ leave(): void }>();

  usePreventRemove(hasUnsavedEdit || isSaving, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (phase() === 'finished') leave();
    else if (phase() === 'open' && hasUnsavedEdit) setDeparture({ leave });
  });

  useBrowserBack(hasUnsavedEdit, goBack);
  useAskBeforeReload(hasUnsavedEdit);

  if (!departure) return null;
  const close = (): void => setDeparture(undefined);
  const discard = (): void => {
    close();
    departure.leave();
  };
  return (
    <Question
      title="Discard your changes?"
      text={`The ${subject} stays as it was.`}
      cancelLabel="Keep editing"
      answers={[{ label: 'Discard', onPress: discard }]}
      onCancel={close}
    />
  );
}
