import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { RemovalQuestion } from '@/components/kit/RemovalQuestion';
import { success } from '@/lib/basics/result';
import type { Sticker } from '@/lib/diary/shape';
import { deleteStickers } from '@/lib/diary/stickers';
import { COLUMN_WIDTH, GUTTER } from '@/lib/look/metrics';
import { stickerRemovalNote } from '@/lib/views/removalNotes';
import { StickerTile } from './StickerTile';

const COLUMNS = 3;
const SPACING = 8;

export function PackGrid({ stickers }: { stickers: readonly Sticker[] }): ReactNode {
  const [deleting, setDeleting] = useState<Sticker>();
  const rowWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  const side = (rowWidth - (COLUMNS - 1) * SPACING) / COLUMNS;

  return (
    <>
      <FlatList
        data={stickers}
        numColumns={COLUMNS}
        initialNumToRender={6}
        windowSize={3}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <StickerTile
            sticker={item}
            label={`Delete sticker ${index + 1}`}
            badge="close"
            style={{ width: side, height: side }}
            onPress={() => setDeleting(item)}
          />
        )}
        ListEmptyComponent={
          <BlankSlate
            icon="image-plus-outline"
            title="No stickers in this pack"
            text="Add images from your library. Transparent parts stay transparent."
          />
        }
      />
      {deleting && (
        <RemovalQuestion
          title="Delete this sticker?"
          noteFor={(diary) => stickerRemovalNote(diary, deleting)}
          removal={(diary) => success(deleteStickers(diary, [deleting]))}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: 4 },
  row: { gap: SPACING, paddingBottom: SPACING },
});
