import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionRow } from '@/components/kit/ActionRow';
import { Panel } from '@/components/kit/Panel';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { DefaultCurrencyRow } from './DefaultCurrencyRow';
import { FilePanels } from './FilePanels';

export function SettingsTab(): ReactNode {
  return (
    <ScrollScreen isTab title="Settings">
      <Panel>
        <DefaultCurrencyRow />
        <ActionRow icon="tag-outline" label="Tags" onPress={() => router.navigate('/tags')} />
        <ActionRow icon="repeat" label="Recurring items" onPress={() => router.navigate('/recurring')} />
        <ActionRow icon="sticker-emoji" label="Sticker packs" onPress={() => router.navigate('/stickers')} />
        <ActionRow
          icon="wallet-outline"
          label="Spare money"
          onPress={() => router.navigate('/spare-money')}
        />
      </Panel>
      <FilePanels />
      <Panel>
        <ActionRow icon="information-outline" label="About" onPress={() => router.navigate('/about')} />
      </Panel>
    </ScrollScreen>
  );
}
