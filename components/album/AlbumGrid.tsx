import { memo, type ReactNode } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { BackHeader } from '@/components/kit/Header';
import { Screen } from '@/components/kit/Screen';
import { useAlbum } from '@/hooks/useAlbum';
import { counted } from '@/lib/basics/text';
import type { Diary } from '@/lib/diary/shape';
import { GAP, GUTTER } from '@/lib/look/metrics';
import { albumRecords } from '@/lib/views/albums';
import { EmptyAlbum } from './EmptyAlbum';
import { RecordTile } from './RecordTile';
import { COLUMNS, useSquareSize } from './Square';

const SEAM = 4;

type Props = { albumId: string };
type RowProps = Props & { diary: Diary; row: number; size: number };

/** A tag's records, newest first. A row reads its own, so the album is never listed whole. */
export function AlbumGrid({ albumId }: Props): ReactNode {
  const { diary, album } = useAlbum(albumId);
  const size = useSquareSize(SEAM);
  if (!album) return <EmptyAlbum />;
  return (
    <Screen header={<BackHeader title={album.name} />}>
      <Copy variant="small" tone="muted" style={styles.count}>
        {counted(album.count, 'record')}
      </Copy>
      <VirtualizedList<number>
        testID="album-grid"
        data={album}
        getItemCount={({ count }) => Math.ceil(count / COLUMNS)}
        getItem={(_, row) => row}
        getItemLayout={(_, index) => ({ index, length: size + SEAM, offset: index * (size + SEAM) })}
        keyExtractor={String}
        renderItem={({ item }) => <GridRow albumId={albumId} diary={diary} row={item} size={size} />}
        initialNumToRender={7}
        windowSize={3}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const GridRow = memo(function GridRow({ albumId, diary, row, size }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {albumRecords(diary, albumId, row * COLUMNS, COLUMNS).map((record) => (
        <RecordTile key={record.id} albumId={albumId} record={record} size={size} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  count: { alignSelf: 'center', marginTop: -10, paddingBottom: GAP },
  grid: { paddingHorizontal: GUTTER, paddingBottom: 64 },
  row: { flexDirection: 'row', gap: SEAM, paddingBottom: SEAM },
});
