import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { Picture } from '@/components/photo/Picture';
import { openEntry } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/useColors';
import type { RollPhoto } from '@/hooks/useDayPhotos';
import { useDiary } from '@/hooks/useDiary';
import { timeOf, type Day } from '@/lib/basics/time';
import { GUTTER } from '@/lib/look/metrics';
import { assetsUsedNear } from '@/lib/views/recent';

type Props = { day: Day; photos: readonly RollPhoto[] };
type CellProps = { day: Day; photo: RollPhoto; isUsed: boolean };

export function RollGrid({ day, photos }: Props): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const used = useMemo(() => assetsUsedNear(diary, day), [diary, day]);
  return (
    <FlatList
      data={photos}
      numColumns={3}
      keyExtractor={(photo) => photo.assetId}
      renderItem={({ item }) => <RollCell day={day} photo={item} isUsed={used.has(item.assetId)} />}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={styles.grid}
    />
  );
}

const RollCell = memo(function RollCell({ day, photo, isUsed }: CellProps): ReactNode {
  const styles = useStyles();
  const time = timeOf(photo.takenAt);
  return (
    <Tap
      aria-label={`Photo at ${time}${isUsed ? ', already used' : ''}`}
      onPress={() => openEntry({ day }, { source: 'library', image: photo })}
      style={styles.cell}
    >
      <View style={styles.frame}>
        <Picture uri={photo.uri} />
        <Copy variant="caption" tone="onPhoto" style={[styles.badge, styles.time]}>
          {time}
        </Copy>
        {isUsed && (
          <View style={[styles.badge, styles.tick]}>
            <Glyph name="check" size={18} tone="onPhoto" />
          </View>
        )}
      </View>
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  grid: { paddingHorizontal: GUTTER - 2, paddingBottom: 64 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 2 },
  frame: { flex: 1, borderRadius: 10, overflow: 'hidden', backgroundColor: colors.outline },
  badge: { position: 'absolute', borderRadius: 13, overflow: 'hidden', backgroundColor: colors.overPhoto },
  time: { left: 6, bottom: 6, paddingHorizontal: 7, paddingVertical: 2 },
  tick: { top: 6, right: 6, padding: 4 },
}));
