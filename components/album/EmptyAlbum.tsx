import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { PillButton } from '@/components/kit/PillButton';
import { Screen } from '@/components/kit/Screen';

/** What is left of an open album when its last record or its tag has gone. */
export function EmptyAlbum(): ReactNode {
  return (
    <Screen>
      <BlankSlate icon="tag-outline" title="This album is empty" text="No record belongs to it.">
        <PillButton mode="contained" label="Back to Spending" onPress={() => router.dismissTo('/')} />
      </BlankSlate>
    </Screen>
  );
}
