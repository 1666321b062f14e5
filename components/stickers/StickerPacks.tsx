import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { BackHeader } from '@/components/kit/Header';
import { PillButton } from '@/components/kit/PillButton';
import { Screen } from '@/components/kit/Screen';
import { WorkStatus } from '@/components/kit/WorkStatus';
import { usePacks } from '@/hooks/stickers/usePacks';
import { useStickerImport } from '@/hooks/stickers/useStickerImport';
import { GAP } from '@/lib/look/metrics';
import { NewPackQuestion } from './NewPackQuestion';
import { PackChips } from './PackChips';
import { PackGrid } from './PackGrid';
import { PackHeading } from './PackHeading';

export function StickerPacks(): ReactNode {
  const { packs, chosen, stickers, choose } = usePacks();
  const [importing, addImages] = useStickerImport(chosen?.id);
  const [isNaming, setNaming] = useState(false);
  const askName = (): void => setNaming(true);

  const footer = chosen && (
    <View style={styles.footer}>
      <WorkStatus {...importing} />
      <PillButton
        mode="contained"
        icon="image-plus-outline"
        label="Add images"
        disabled={!!importing.progress}
        onPress={addImages}
      />
    </View>
  );

  return (
    <Screen header={<BackHeader title="Sticker packs" />} footer={footer}>
      {chosen ? (
        <>
          <PackChips packs={packs} chosen={chosen} onChoose={choose} onNew={askName} />
          <Fragment key={chosen.id}>
            <PackHeading pack={chosen} count={stickers.length} />
            <PackGrid stickers={stickers} />
          </Fragment>
        </>
      ) : (
        <BlankSlate
          icon="sticker-emoji"
          title="No sticker packs yet"
          text="A pack holds your own images, to stick on the photos of your records."
        >
          <PillButton mode="contained" icon="plus" label="New pack" onPress={askName} />
        </BlankSlate>
      )}
      {isNaming && <NewPackQuestion onAdded={choose} onClose={() => setNaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: GAP } });
