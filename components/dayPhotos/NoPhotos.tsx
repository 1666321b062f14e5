import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { PillButton } from '@/components/kit/PillButton';
import { openEntry } from '@/hooks/navigation';
import type { DayPhotos } from '@/hooks/useDayPhotos';
import { useSystemSettings } from '@/hooks/useSystemSettings';

const EMPTY_DAY = {
  title: 'No photos from this day',
  text: 'You can still record it, as text only or with an image of your own.',
};

const WORDS: Record<DayPhotos['access'], { title: string; text: string }> = {
  all: EMPTY_DAY,
  limited: EMPTY_DAY,
  denied: {
    title: 'Photo access is off',
    text: 'Spendroll needs it to show the photos that you took on this day. They never leave your phone.',
  },
  unavailable: {
    title: 'Photos cannot be listed here',
    text: 'This version of the app has no access to the library. You can still choose a photo for this day.',
  },
  failed: { title: 'The photos could not be listed', text: 'Try again, or choose one from the library.' },
};

type Props = { found: DayPhotos; onRetry(): void };

/** Why a day shows no photos, and what can be done about it. */
export function NoPhotos({ found: { access, day }, onRetry }: Props): ReactNode {
  const openSettings = useSystemSettings();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <BlankSlate icon={access === 'denied' ? 'image-lock-outline' : 'image-outline'} {...WORDS[access]}>
        {access === 'denied' && <PillButton mode="contained" label="Open settings" onPress={openSettings} />}
        {access === 'failed' && <PillButton mode="contained" label="Try again" onPress={onRetry} />}
        {WORDS[access] !== EMPTY_DAY && (
          <PillButton
            label="Choose from the library"
            onPress={() => openEntry({ day }, { source: 'library' })}
          />
        )}
      </BlankSlate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
