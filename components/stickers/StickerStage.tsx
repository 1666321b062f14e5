import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StoredImage } from '@/components/photo/StoredImage';
import type { PlacementEditing } from '@/hooks/stickers/usePlacements';
import { useStickerGestures } from '@/hooks/stickers/useStickerGestures';
import { themedStyles } from '@/hooks/useColors';
import { useDiaryPart } from '@/hooks/useDiary';
import { byId } from '@/lib/basics/cached';
import type { Size } from '@/lib/basics/size';
import { frontOf } from '@/lib/diary/placements';
import type { Photo } from '@/lib/diary/shape';
import { photoBox } from '@/lib/views/stickerLayout';
import { MovingSticker } from './MovingSticker';

type Props = { photo: Photo; frame: Size; editing: PlacementEditing };

/** The whole photo with its stickers. The margins around it take gestures too. */
export function StickerStage({ photo, frame, editing }: Props): ReactNode {
  const styles = useStyles();
  const { placements, live, choose } = editing;
  const stickers = useDiaryPart((diary) => diary.stickers);
  const shown = photoBox(photo, frame, 'contain');
  // Only these are copied to the UI thread.
  const used = placements.flatMap(({ stickerId }) => byId(stickers, stickerId) ?? []);
  const gesture = useStickerGestures(editing, used, shown);
  const front = frontOf(placements);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View role="radiogroup" aria-label="Stickers on the photo" style={[styles.photo, shown]}>
          <View style={styles.picture}>
            <StoredImage path={photo.filePath} />
          </View>
          {placements.map((placement, index) => {
            const sticker = byId(stickers, placement.stickerId);
            if (!sticker) return null;
            return (
              <MovingSticker
                key={placement.id}
                placement={placement}
                sticker={sticker}
                live={live}
                shown={shown}
                label={`Sticker ${index + 1} on the photo`}
                isChosen={placement === front}
                onChoose={() => choose(placement.id)}
              />
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.fill },
  // A browser would drag the image away instead of the sticker.
  picture: { flex: 1, pointerEvents: 'none' },
}));
