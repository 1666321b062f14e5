import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiaryPart } from '@/hooks/useDiary';
import { byId } from '@/lib/basics/cached';
import { backToFront } from '@/lib/diary/placements';
import type { Photo } from '@/lib/diary/shape';
import { photoBox, stickerBox, type Fit } from '@/lib/views/stickerLayout';
import { StoredImage } from './StoredImage';
import { useFrameSize } from './useFrameSize';

type Props = { photo: Photo; fit: Fit };

/** A photo's stickers, over a frame that shows it with the same fit. They end at the photo's edges. */
export function StickerLayer({ photo, fit }: Props): ReactNode {
  const stickers = useDiaryPart((diary) => diary.stickers);
  const [frame, measure] = useFrameSize();
  const shown = frame && photoBox(photo, frame, fit);
  return (
    <View testID="sticker-layer" onLayout={measure} style={StyleSheet.absoluteFill}>
      {shown && (
        <View style={[styles.box, shown]}>
          {backToFront(photo.placements ?? []).map((placement) => {
            const sticker = byId(stickers, placement.stickerId);
            if (!sticker) return null;
            const box = stickerBox(placement, sticker, shown);
            const transform = [{ rotate: `${placement.rotation}deg` }];
            return (
              <View key={placement.id} testID="sticker" style={[styles.box, box, { transform }]}>
                <StoredImage path={sticker.filePath} fit="contain" />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { position: 'absolute', overflow: 'hidden' } });
