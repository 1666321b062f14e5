import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Copy } from '@/components/kit/Copy';
import { useFrameSize } from '@/components/photo/useFrameSize';
import { usePlacements } from '@/hooks/stickers/usePlacements';
import type { Photo } from '@/lib/diary/shape';
import { TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { StickerStage } from './StickerStage';
import { StickerTools } from './StickerTools';
import { StickerTray } from './StickerTray';

type Props = { photo: Photo; onChange(placements: Photo['placements']): void };

/** The editor under its header. It brings gesture-handler and reanimated, so it is loaded on demand. */
export function StickerWorkspace({ photo, onChange }: Props): ReactNode {
  const editing = usePlacements(photo, onChange);
  const [frame, measure] = useFrameSize();
  const isBare = editing.placements.length === 0;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <View testID="sticker-stage" onLayout={measure} style={styles.fill}>
        {frame && <StickerStage photo={photo} frame={frame} editing={editing} />}
      </View>
      <Copy variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.hint}>
        {isBare ? 'No stickers on this photo yet' : 'Drag to move. Two fingers resize and turn.'}
      </Copy>
      <StickerTools disabled={isBare} onAdjust={editing.adjust} onRemove={editing.remove} />
      <StickerTray onPlace={editing.place} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hint: { padding: 6, textAlign: 'center' } });
