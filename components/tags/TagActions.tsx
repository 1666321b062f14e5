import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { NameQuestion } from '@/components/kit/NameQuestion';
import { RemovalQuestion } from '@/components/kit/RemovalQuestion';
import { useChange, useChangeOrSay } from '@/hooks/useDiary';
import { success } from '@/lib/basics/result';
import type { Tag } from '@/lib/diary/shape';
import { deleteTag } from '@/lib/diary/tagRemoval';
import { renameTag, withTagFields } from '@/lib/diary/tags';
import { tagRemovalNote } from '@/lib/views/removalNotes';

export function TagActions({ tag }: { tag: Tag }): ReactNode {
  const change = useChange();
  const changeOrSay = useChangeOrSay();
  const [asking, setAsking] = useState<'rename' | 'delete'>();
  const close = (): void => setAsking(undefined);

  return (
    <View style={styles.actions}>
      <Chip icon="pencil-outline" text="Rename" onPress={() => setAsking('rename')} />
      <Chip
        icon={tag.hidden ? 'eye-outline' : 'eye-off-outline'}
        text={tag.hidden ? 'Unhide' : 'Hide'}
        onPress={() => changeOrSay((diary) => success(withTagFields(diary, tag.id, { hidden: !tag.hidden })))}
      />
      {!tag.isDefault && <Chip icon="trash-can-outline" text="Delete" onPress={() => setAsking('delete')} />}
      {asking === 'rename' && (
        <NameQuestion
          title="Rename tag"
          label="Tag name"
          initialName={tag.name}
          answerFor={() => ({ label: 'Rename' })}
          onSubmit={(name) => change((diary) => renameTag(diary, { ...tag, name }))}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <RemovalQuestion
          title={`Delete “${tag.name}”?`}
          noteFor={(diary) => tagRemovalNote(diary, tag.id)}
          removal={(diary) => deleteTag(diary, tag.id)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 12, paddingBottom: 8 },
});
