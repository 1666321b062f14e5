import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppShell } from '@/components/shell/AppShell';
import { Backstage } from '@/components/shell/Backstage';
import { DiaryGate } from '@/components/shell/DiaryGate';
import { DoubleTapShield } from '@/components/shell/DoubleTapShield';

// A screen opened by its address still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <DiaryGate>
        <Stack screenOptions={{ headerShown: false }} />
        <Backstage />
        <DoubleTapShield />
      </DiaryGate>
    </AppShell>
  );
}
