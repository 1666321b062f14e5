import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { tagGlyph } from '@/components/photo/tagGlyph';
import { openAlbum } from '@/hooks/useAlbum';
import { counted } from '@/lib/basics/text';
import { RADIUS, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import type { Album } from '@/lib/views/albums';
import { Square } from './Square';

type Props = { album: Album; size: number };

export function AlbumTile({ album: { id, name, count, cover }, size }: Props): ReactNode {
  const records = counted(count, 'record');
  return (
    <Tap
      testID="album"
      aria-label={`${name}, ${records}`}
      onPress={() => openAlbum(id)}
      style={{ width: size }}
    >
      <Square photo={cover} size={size} radius={RADIUS}>
        <Glyph name={tagGlyph([id])} size={36} tone="muted" />
      </Square>
      <View style={styles.words}>
        <Copy variant="label" numberOfLines={2} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {name}
        </Copy>
        <Copy variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {records}
        </Copy>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({ words: { paddingTop: 6, paddingLeft: 4 } });
