import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { PillButton } from '@/components/kit/PillButton';
import { Waiting } from '@/components/kit/Waiting';
import { acknowledgeRecovery, retryStartUp, useStartUp } from '@/hooks/useStartUp';

const RECOVERY_TEXTS = {
  earlierCopy:
    'Spendroll has opened the copy from just before it, so your very last change may be missing. The damaged file and all photos are kept.',
  emptyDiary:
    'No whole copy was found. The damaged file and all photos are kept on this device. If you have a backup file, restore it from Settings.',
};

/** Shows the app once its diary is open, and otherwise says why it is not. */
export function DiaryGate({ children }: { children: ReactNode }): ReactNode {
  const startUp = useStartUp();
  switch (startUp.phase) {
    case 'idle':
    case 'opening':
      return <Waiting />;
    case 'openElsewhere':
      return (
        <BlankSlate
          icon="tab"
          title="Spendroll is open in another tab"
          text="Only one tab holds the diary at a time. Close the other, and this one takes over."
        />
      );
    case 'failed':
      return (
        <BlankSlate
          icon="book-lock-outline"
          title="The diary cannot be opened"
          text={`${startUp.reason} Nothing has been changed.`}
        >
          <PillButton label="Try again" onPress={() => void retryStartUp()} />
        </BlankSlate>
      );
    case 'partlyRead':
      return children;
    case 'ready':
      if (!startUp.recovery) return children;
      return (
        <BlankSlate
          icon="book-refresh-outline"
          title="The diary file was damaged"
          text={RECOVERY_TEXTS[startUp.recovery]}
        >
          <PillButton mode="contained" label="Continue" onPress={acknowledgeRecovery} />
        </BlankSlate>
      );
  }
}
