import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeaveGuard } from '@/components/entry/LeaveGuard';
import { TagGroups } from '@/components/entry/TagGroups';
import { Copy } from '@/components/kit/Copy';
import { FieldError } from '@/components/kit/FieldError';
import { PillButton } from '@/components/kit/PillButton';
import { Question } from '@/components/kit/Question';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { useItemForm } from '@/hooks/useItemForm';
import type { Recurring } from '@/lib/diary/shape';
import { GUTTER } from '@/lib/look/metrics';
import { ItemFields } from './ItemFields';

type Props = { item: Recurring };

export function ItemEditor({ item }: Props): ReactNode {
  const form = useItemForm(item);
  const [isAsking, setAsking] = useState(false);

  function remove(): void {
    setAsking(false);
    form.remove();
  }

  const footer = (
    <View style={styles.footer}>
      <FieldError message={form.failure} />
      <View style={styles.buttons}>
        <PillButton label="Delete" onPress={() => setAsking(true)} style={styles.button} />
        <PillButton mode="contained" label="Save" onPress={form.save} style={styles.button} />
      </View>
    </View>
  );
  return (
    <ScrollScreen title="Recurring item" footer={footer}>
      <Copy variant="small" tone="muted" style={styles.centred}>
        Changes apply to the months not yet recorded.
      </Copy>
      <ItemFields form={form} />
      <View style={styles.edgeToEdge}>
        <TagGroups chosenIds={form.values.tagIds} error={form.errors.tagIds} update={form.update} />
      </View>
      {isAsking && (
        <Question
          title="Delete this recurring item?"
          text="The records that it has made stay."
          answers={[{ label: 'Delete', onPress: remove }]}
          onCancel={() => setAsking(false)}
        />
      )}
      <LeaveGuard
        subject="item"
        hasUnsavedEdit={form.hasUnsavedEdit}
        isSaving={form.isSaving}
        phase={form.phase}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  edgeToEdge: { marginHorizontal: -GUTTER },
  footer: { flex: 1, gap: 8 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
