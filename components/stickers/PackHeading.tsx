import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { NameQuestion } from '@/components/kit/NameQuestion';
import { RemovalQuestion } from '@/components/kit/RemovalQuestion';
import { RoundButton } from '@/components/kit/RoundButton';
import { useChange } from '@/hooks/useDiary';
import { success } from '@/lib/basics/result';
import { counted } from '@/lib/basics/text';
import type { StickerPack } from '@/lib/diary/shape';
import { deletePack, renamePack } from '@/lib/diary/stickers';
import { GUTTER } from '@/lib/look/metrics';
import { packRemovalNote } from '@/lib/views/removalNotes';

type Props = { pack: StickerPack; count: number };

export function PackHeading({ pack, count }: Props): ReactNode {
  const change = useChange();
  const [asking, setAsking] = useState<'rename' | 'delete'>();
  const close = (): void => setAsking(undefined);

  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Copy role="heading" aria-level={2} variant="strong" numberOfLines={2}>
          {pack.name}
        </Copy>
        <Copy variant="small" tone="muted">
          {counted(count, 'sticker')}
        </Copy>
      </View>
      <RoundButton
        look="outlined"
        size={38}
        icon="pencil-outline"
        label="Rename pack"
        onPress={() => setAsking('rename')}
      />
      <RoundButton
        look="outlined"
        size={38}
        icon="trash-can-outline"
        label="Delete pack"
        onPress={() => setAsking('delete')}
      />
      {asking === 'rename' && (
        <NameQuestion
          title="Rename pack"
          label="Pack name"
          initialName={pack.name}
          answerFor={() => ({ label: 'Rename' })}
          onSubmit={(name) => change((diary) => renamePack(diary, pack.id, name))}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <RemovalQuestion
          title={`Delete “${pack.name}”?`}
          noteFor={(diary) => packRemovalNote(diary, pack.id)}
          removal={(diary) => success(deletePack(diary, pack.id))}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + 4,
    paddingRight: GUTTER - 3,
    paddingVertical: 8,
  },
  words: { flex: 1 },
});
