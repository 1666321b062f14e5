import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { PillButton } from '@/components/kit/PillButton';
import { WorkStatus } from '@/components/kit/WorkStatus';
import { usePacks } from '@/hooks/stickers/usePacks';
import { useStickerImport } from '@/hooks/stickers/useStickerImport';
import { themedStyles } from '@/hooks/useColors';
import { GAP, GUTTER } from '@/lib/look/metrics';
import { NewPackQuestion } from './NewPackQuestion';
import { PackChips } from './PackChips';
import { StickerStrip } from './StickerStrip';

/** The foot of the editor: the packs and their stickers, both of which can be added to on the spot. */
export function StickerTray({ onPlace }: { onPlace(stickerId: string): void }): ReactNode {
  const styles = useStyles();
  const { packs, chosen, stickers, choose } = usePacks();
  const [importing, addImages] = useStickerImport(chosen?.id);
  const [isNaming, setNaming] = useState(false);
  const askName = (): void => setNaming(true);

  return (
    <View style={styles.tray}>
      {chosen ? (
        <>
          <PackChips packs={packs} chosen={chosen} onChoose={choose} onNew={askName} />
          <StickerStrip
            key={chosen.id}
            stickers={stickers}
            isAdding={!!importing.progress}
            onAdd={addImages}
            onPlace={onPlace}
          />
        </>
      ) : (
        <View style={styles.blank}>
          <Copy variant="strong">No sticker packs yet</Copy>
          <Copy variant="small" tone="muted" style={styles.centred}>
            Make a pack, then add your own images to it.
          </Copy>
          <PillButton mode="contained" icon="plus" label="New pack" onPress={askName} />
        </View>
      )}
      <WorkStatus {...importing} style={styles.status} />
      {isNaming && <NewPackQuestion onAdded={choose} onClose={() => setNaming(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tray: { gap: 6, paddingTop: 6, paddingBottom: GAP, borderTopWidth: 1, borderColor: colors.outline },
  blank: { alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
  centred: { textAlign: 'center' },
  status: { paddingHorizontal: GUTTER },
}));
