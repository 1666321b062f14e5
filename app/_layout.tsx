import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppShell } from '@/components/shell/AppShell';
import { Backstage } from '@/components/shell/Backstage';
import { Crash } from '@/components/shell/Crash';
import { DiaryGate } from '@/components/shell/DiaryGate';
import { gatedScreen } from '@/components/shell/WholeDiaryGate';

// A screen opened by its address still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: Crash };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <DiaryGate>
        <Stack screenOptions={{ headerShown: false }} screenLayout={gatedScreen} />
        <Backstage />
      </DiaryGate>
    </AppShell>
  );
}
