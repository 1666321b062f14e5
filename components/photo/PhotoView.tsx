import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Photo } from '@/lib/diary/shape';
import { StoredImage } from './StoredImage';

type Props = {
  photo: Photo;
  quality: 'thumbnail' | 'full';
  fit?: 'cover' | 'contain';
  /** Gives the frame its size. */
  style: StyleProp<ViewStyle>;
};

/** A record's photo, wherever it is shown. */
export function PhotoView({ photo, quality, fit = 'cover', style }: Props): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <StoredImage path={(quality === 'full' ? photo : photo.thumbnail).filePath} fit={fit} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
