import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGestures } from '@/components/gestures/useGestures';
import { Header } from '@/components/kit/Header';
import { Overlay } from '@/components/kit/Overlay';
import { PillButton } from '@/components/kit/PillButton';
import { Question } from '@/components/kit/Question';
import { RoundButton } from '@/components/kit/RoundButton';
import { Waiting } from '@/components/kit/Waiting';
import { themedStyles } from '@/hooks/useColors';
import type { Photo } from '@/lib/diary/shape';
import { COLUMN_WIDTH } from '@/lib/look/metrics';

type Props = { photo: Photo; onChange(placements: Photo['placements']): void; onClose(): void };

/** Every step goes straight into the entry, so that its draft has it too. Discarding puts back what was there. */
export function StickerEditor({ photo, onChange, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const loaded = useGestures();
  const [original] = useState(photo.placements);
  const [isAsking, setAsking] = useState(false);

  function leave(): void {
    if (JSON.stringify(photo.placements ?? []) === JSON.stringify(original ?? [])) discard();
    else setAsking(true);
  }

  function discard(): void {
    onChange(original);
    onClose();
  }

  return (
    <Overlay label="Stickers" onClose={leave}>
      <View style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.column}>
          <Header
            title="Stickers"
            leading={<RoundButton icon="close" label="Close stickers" onPress={leave} />}
            trailing={<PillButton mode="text" label="Done" onPress={onClose} />}
          />
          {loaded ? <loaded.StickerWorkspace photo={photo} onChange={onChange} /> : <Waiting />}
        </View>
      </View>
      {isAsking && (
        <Question
          closesOverlay
          title="Discard your sticker changes?"
          text="The photo stays as it was."
          cancelLabel="Keep editing"
          answers={[{ label: 'Discard', onPress: discard }]}
          onCancel={() => setAsking(false)}
        />
      )}
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
