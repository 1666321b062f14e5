import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import type { GlyphName } from '@/components/kit/Glyph';
import type { Rating } from '@/lib/diary/shape';

export const RATINGS: { rating: Rating; label: string; icon: GlyphName }[] = [
  { rating: 'satisfied', label: 'Satisfied', icon: 'emoticon-happy-outline' },
  { rating: 'regretted', label: 'Regretted', icon: 'emoticon-neutral-outline' },
];

type Props = { rating: Rating; onChange(rating: Rating): void };

/** Shows a rating and changes it. Tapping the chosen one clears it. */
export function RatingChoice({ rating: chosen, onChange }: Props): ReactNode {
  return (
    <View role="group" aria-label="Rating" style={styles.row}>
      {RATINGS.map(({ rating, label, icon }) => (
        <Chip
          key={rating}
          text={label}
          icon={icon}
          checked={rating === chosen}
          onPress={() => onChange(rating === chosen ? 'none' : rating)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
