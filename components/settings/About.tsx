import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Panel } from '@/components/kit/Panel';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { LICENCES } from './licences';

const WHAT_STAYS = [
  'Your records, photos and stickers are kept on this device. Spendroll has no account and no server, and sends nothing anywhere. Photos are copied in without their location.',
  'An export or a backup file goes only where you send it. It is not encrypted, so whoever has it can read it.',
  'An iPhone’s own iCloud backup can include the diary. Android’s backup to Google leaves it out.',
  'Removing the app, or clearing this site’s data in a browser, deletes the diary. A full backup file brings it back.',
];

export function About(): ReactNode {
  return (
    <ScrollScreen title="About">
      <Panel padded>
        <View>
          <Copy role="heading" aria-level={2} variant="title">
            Spendroll
          </Copy>
          <Copy variant="small" tone="muted">
            Version {Constants.expoConfig?.version}
          </Copy>
        </View>
        <Copy>A photo-first spending diary.</Copy>
      </Panel>
      <Panel padded>
        <Copy role="heading" aria-level={2} variant="strong">
          What stays on this device
        </Copy>
        {WHAT_STAYS.map((text) => (
          <Copy key={text} tone="muted">
            {text}
          </Copy>
        ))}
      </Panel>
      {/* With nothing to focus, a keyboard could not scroll this screen. */}
      <Panel padded tabIndex={0}>
        <Copy role="heading" aria-level={2} variant="strong">
          Open-source licences
        </Copy>
        {Object.entries(LICENCES).map(([licence, libraries]) => (
          <View key={licence}>
            <Copy variant="label">{licence}</Copy>
            <Copy variant="small" tone="muted">
              {libraries.join(', ')}
            </Copy>
          </View>
        ))}
      </Panel>
    </ScrollScreen>
  );
}
