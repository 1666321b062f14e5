import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { catchSecondTap } from '@/components/kit/DoubleTapShield';
import { Question } from '@/components/kit/Question';
import { RoundButton } from '@/components/kit/RoundButton';
import { Tile } from '@/components/sameAgain/Tile';
import { themedStyles } from '@/hooks/useColors';
import { useMoneyStyle, useToday } from '@/hooks/useDiary';
import { showAmountInput } from '@/lib/basics/amountInput';
import { stampLabel } from '@/lib/basics/timeLabels';
import { holdsOnlyCopy } from '@/lib/diary/entry/draft';
import type { EntryValues } from '@/lib/diary/entry/values';
import { TARGET } from '@/lib/look/metrics';

type Props = { values: EntryValues; onDiscard(): void };

/** Offers an unfinished entry. */
export function DraftTile({ values, onDiscard }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [isAsking, setAsking] = useState(false);
  const amount = showAmountInput(values.amount, values.currency, useMoneyStyle());
  const detail = [amount, values.name].filter(Boolean).join(' · ') || stampLabel(values.occurredAt, today);

  function discard(): void {
    catchSecondTap();
    onDiscard();
  }

  return (
    <View>
      <Tile
        aria-label={`Resume unfinished entry, ${detail}`}
        photo={values.photo}
        tagIds={values.tagIds}
        title="Resume"
        detail={detail}
        onPress={() => router.setParams({ draft: values.id })}
        style={styles.tile}
      />
      <RoundButton
        icon="close"
        size={32}
        label="Discard unfinished entry"
        onPress={holdsOnlyCopy(values) ? () => setAsking(true) : discard}
        style={styles.discard}
      />
      {isAsking && (
        <Question
          title="Discard this entry?"
          text="Its photo goes with it."
          answers={[{ label: 'Discard', onPress: onDiscard }]}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { paddingRight: TARGET, borderStyle: 'dashed', borderColor: colors.muted },
  discard: { position: 'absolute', top: 0, right: 0, bottom: 0 },
}));
