import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { BackHeader } from '@/components/kit/Header';
import { PillButton } from '@/components/kit/PillButton';
import { Screen } from '@/components/kit/Screen';
import { StepBar } from '@/components/kit/StepBar';
import { Waiting } from '@/components/kit/Waiting';
import { openEntry } from '@/hooks/navigation';
import { useDayPhotos } from '@/hooks/useDayPhotos';
import { useToday } from '@/hooks/useDiary';
import { isDay, shiftDay, type Day } from '@/lib/basics/time';
import { dayLabel } from '@/lib/basics/timeLabels';
import { GUTTER } from '@/lib/look/metrics';
import { DaySheet } from './DaySheet';
import { NoPhotos } from './NoPhotos';
import { RollGrid } from './RollGrid';

type Props = { wantedDay: string | undefined };

const showDay = (day: Day): void => router.setParams({ day });

export function DayPhotoPicker({ wantedDay }: Props): ReactNode {
  const today = useToday();
  const day = wantedDay && isDay(wantedDay) ? wantedDay : today;
  const { found, lookAgain, chooseMore } = useDayPhotos(day);
  const [isChoosingDay, setChoosingDay] = useState(false);

  return (
    <Screen
      header={<BackHeader title="Photos" />}
      footer={
        <>
          <PillButton label="Text only" style={styles.grow} onPress={() => openEntry({ day })} />
          <PillButton
            label="Own image"
            style={styles.grow}
            onPress={() => openEntry({ day }, { source: 'custom' })}
          />
        </>
      }
    >
      <View style={styles.top}>
        <StepBar
          unit="day"
          text={dayLabel(day, today)}
          onStep={(step) => showDay(shiftDay(day, step))}
          jump={{ label: 'choose another day', onPress: () => setChoosingDay(true) }}
        />
        {found?.access === 'limited' && (
          <View style={styles.limited}>
            <Copy variant="small" tone="muted" style={styles.grow}>
              Only the photos that you choose are shown, each on its own day.
            </Copy>
            <PillButton mode="text" label="Choose more" onPress={() => void chooseMore()} />
          </View>
        )}
      </View>
      {!found && <Waiting />}
      {found?.photos.length === 0 && <NoPhotos found={found} onRetry={lookAgain} />}
      {!!found?.photos.length && <RollGrid key={day} day={day} photos={found.photos} />}
      {isChoosingDay && (
        <DaySheet initialDay={day} onChoose={showDay} onClose={() => setChoosingDay(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  limited: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingTop: 8 },
  grow: { flex: 1 },
});
