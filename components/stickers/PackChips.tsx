import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import type { StickerPack } from '@/lib/diary/shape';
import { GUTTER } from '@/lib/look/metrics';

type Props = {
  packs: readonly StickerPack[];
  chosen: StickerPack;
  onChoose(id: string): void;
  onNew(): void;
};

export function PackChips({ packs, chosen, onChoose, onNew }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Chip icon="plus" text="New pack" onPress={onNew} />
      <View role="radiogroup" aria-label="Pack" style={styles.packs}>
        {packs.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            text={name}
            checked={id === chosen.id}
            onPress={() => onChoose(id)}
            style={styles.pack}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: GUTTER },
  packs: { flexDirection: 'row', gap: 6 },
  pack: { maxWidth: 180 },
});
