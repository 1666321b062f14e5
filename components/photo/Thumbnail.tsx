import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/kit/Glyph';
import { useColors } from '@/hooks/useColors';
import type { Photo } from '@/lib/diary/shape';
import { PhotoView } from './PhotoView';
import { tagGlyph } from './tagGlyph';

type Props = { photo: Photo | undefined; tagIds: readonly string[]; size: number };

/** A small square photo, or its tag's icon. */
export function Thumbnail({ photo, tagIds, size }: Props): ReactNode {
  const frame = { width: size, height: size, borderRadius: size / 4, backgroundColor: useColors().fill };
  if (photo) return <PhotoView photo={photo} quality="thumbnail" style={frame} />;
  return (
    <View style={[styles.centred, frame]}>
      <Glyph name={tagGlyph(tagIds)} size={Math.round(size * 0.45)} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
