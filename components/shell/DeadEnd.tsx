import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { PillButton } from '@/components/kit/PillButton';
import { Screen } from '@/components/kit/Screen';

type Props = { title: string; text: string; onLeave?(): void };

/** A page for an address that leads nowhere, with a way back. */
export function DeadEnd({ title, text, onLeave }: Props): ReactNode {
  return (
    <Screen>
      <BlankSlate icon="sign-direction" title={title} text={text}>
        <PillButton
          mode="contained"
          label="Back to the Timeline"
          onPress={() => {
            router.dismissTo('/');
            onLeave?.();
          }}
        />
      </BlankSlate>
    </Screen>
  );
}
