import type { ReactNode } from 'react';
import { Panel } from '@/components/kit/Panel';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { DefaultCurrencyRow } from './DefaultCurrencyRow';

export function SettingsTab(): ReactNode {
  return (
    <ScrollScreen isTab title="Settings">
      <Panel>
        <DefaultCurrencyRow />
      </Panel>
    </ScrollScreen>
  );
}
