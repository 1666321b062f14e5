import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Photo } from '@/lib/diary/shape';
import type { Fit } from '@/lib/views/stickerLayout';
import { StickerLayer } from './StickerLayer';
import { StoredImage } from './StoredImage';

type Props = {
  photo: Photo;
  quality: 'thumbnail' | 'full';
  fit?: Fit;
  /** Gives the frame its size. */
  style: StyleProp<ViewStyle>;
};

/** A record's photo with its stickers, wherever it is shown. */
export function PhotoView({ photo, quality, fit = 'cover', style }: Props): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <StoredImage path={(quality === 'full' ? photo : photo.thumbnail).filePath} fit={fit} />
      {!!photo.placements?.length && <StickerLayer photo={photo} fit={fit} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
