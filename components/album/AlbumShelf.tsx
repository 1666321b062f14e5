import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Copy } from '@/components/kit/Copy';
import { Screen } from '@/components/kit/Screen';
import { useFadingHeader } from '@/components/kit/useFadingHeader';
import { ADD_CLEARANCE, FloatingAdd } from '@/components/sameAgain/FloatingAdd';
import { useDiaryInFront } from '@/hooks/useSeenDiary';
import { grouped } from '@/lib/basics/grouped';
import { GROUP_TITLES } from '@/lib/diary/defaultTags';
import { GAP, GUTTER } from '@/lib/look/metrics';
import { albumsOf, type Album } from '@/lib/views/albums';
import { AlbumTile } from './AlbumTile';
import { COLUMNS, useSquareSize } from './Square';

type Props = { headerAction: ReactNode };
type Row = { key: string; heading?: string; albums: Album[] };

function rowsOf(albums: readonly Album[]): Row[] {
  const groups = grouped(albums, ({ group }) => (group ? GROUP_TITLES[group] : 'Other'));
  return [...groups].flatMap(([title, members]) =>
    Array.from({ length: Math.ceil(members.length / COLUMNS) }, (_, row) => ({
      key: title + row,
      heading: row === 0 ? title : undefined,
      albums: members.slice(row * COLUMNS, (row + 1) * COLUMNS),
    })),
  );
}

/** The Spending tab's other side: every tag in use, with a cover and a count. */
export function AlbumShelf({ headerAction }: Props): ReactNode {
  const { diary } = useDiaryInFront();
  const { header, onScroll } = useFadingHeader('Tags', headerAction);
  const rows = useMemo(() => rowsOf(albumsOf(diary)), [diary]);
  return (
    <Screen isTab floating={<FloatingAdd />}>
      <FlatList
        testID="albums"
        data={rows}
        renderItem={({ item }) => <ShelfRow row={item} />}
        ListHeaderComponent={<View>{header}</View>}
        ListEmptyComponent={
          <BlankSlate
            icon="tag-multiple-outline"
            title="No albums yet"
            text="Each tag that you use gathers its records here. Add one with&nbsp;+."
          />
        }
        onScroll={onScroll}
        scrollEventThrottle={16}
        initialNumToRender={5}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const ShelfRow = memo(function ShelfRow({ row }: { row: Row }): ReactNode {
  const size = useSquareSize(GAP);
  return (
    <View style={styles.row}>
      {row.heading && (
        <Copy role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
          {row.heading}
        </Copy>
      )}
      <View style={styles.tiles}>
        {row.albums.map((album) => (
          <AlbumTile key={album.id} album={album} size={size} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: ADD_CLEARANCE },
  row: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  heading: { paddingLeft: 4, paddingVertical: 10 },
  tiles: { flexDirection: 'row', gap: GAP },
});
