import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { themedStyles } from '@/hooks/useColors';
import type { Sticker } from '@/lib/diary/shape';
import { GUTTER, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { StickerTile } from './StickerTile';

const SIDE = 72;

type Props = {
  stickers: readonly Sticker[];
  isAdding: boolean;
  onAdd(): void;
  onPlace(stickerId: string): void;
};

/** One pack's stickers in a row, after the button that adds more. */
export function StickerStrip({ stickers, isAdding, onAdd, onPlace }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Tap disabled={isAdding} onPress={onAdd} style={styles.add}>
        <Glyph name="image-plus-outline" />
        <Copy variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.label}>
          Add images
        </Copy>
      </Tap>
      {stickers.length === 0 ? (
        <Copy variant="small" tone="muted" style={styles.blank}>
          No stickers in this pack
        </Copy>
      ) : (
        <FlatList
          horizontal
          data={stickers}
          initialNumToRender={6}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({ item, index }) => (
            <StickerTile
              sticker={item}
              label={`Place sticker ${index + 1}`}
              style={styles.tile}
              onPress={() => onPlace(item.id)}
            />
          )}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: GUTTER },
  add: {
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: 16,
    backgroundColor: colors.outline,
  },
  label: { fontWeight: '600' },
  blank: { flex: 1, paddingHorizontal: 4 },
  content: { paddingRight: 8 },
  tile: { width: SIDE, height: SIDE, marginRight: 8 },
}));
