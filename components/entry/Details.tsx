import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BareInput } from '@/components/kit/BareInput';
import { FieldError } from '@/components/kit/FieldError';
import { Panel } from '@/components/kit/Panel';
import { TextField } from '@/components/kit/TextField';
import { RatingChoice } from '@/components/record/RatingChoice';
import type { UpdateEntry } from '@/hooks/entry/useEntryForm';
import type { TextFieldName } from '@/hooks/entry/useKeypad';
import { themedStyles } from '@/hooks/useColors';
import type { EntryErrors, EntryValues } from '@/lib/diary/entry/values';
import { GUTTER } from '@/lib/look/metrics';
import { moreErrors } from '@/lib/views/moreOptions';
import { DetailButton } from './DetailButton';
import { MoreSheet } from './MoreSheet';

type Props = {
  values: EntryValues;
  errors: EntryErrors;
  update: UpdateEntry;
  onTyping(field: TextFieldName): void;
  onDone(): void;
};

/** All that a record can do without. */
export function Details({ values, errors, update, onTyping, onDone }: Props): ReactNode {
  const styles = useStyles();
  const [isMemoOpened, setMemoOpened] = useState(false);
  const [isMoreOpen, setMoreOpen] = useState(false);
  const hasMemo = isMemoOpened || values.memo !== '';
  const moreIcon = moreErrors(errors).length > 0 ? 'information' : 'tune-variant';

  function openMore(): void {
    onDone();
    setMoreOpen(true);
  }

  return (
    <View style={styles.details}>
      <Panel style={!!errors.name && styles.refused}>
        <View style={styles.row}>
          <BareInput
            aria-label="Name"
            placeholder="Name (optional)"
            enterKeyHint="done"
            value={values.name}
            onChangeText={(name) => update((entry) => ({ ...entry, name }))}
            onFocus={() => onTyping('name')}
            // Android leaves a field focused when its keyboard is put away.
            onPress={() => onTyping('name')}
            onSubmitEditing={onDone}
            style={[styles.name, values.name !== '' && styles.named]}
          />
          {!hasMemo && (
            <DetailButton icon="note-text-outline" label="Memo" onPress={() => setMemoOpened(true)} />
          )}
          <DetailButton icon={moreIcon} label="More" onPress={openMore} />
        </View>
      </Panel>
      <FieldError message={errors.name} />
      {hasMemo && (
        <Panel>
          <TextField
            multiline
            autoFocus={isMemoOpened}
            label="Memo"
            value={values.memo}
            error={errors.memo}
            onChangeText={(memo) => update((entry) => ({ ...entry, memo }))}
            onFocus={() => {
              setMemoOpened(true);
              onTyping('memo');
            }}
            onPress={() => onTyping('memo')}
            style={styles.memo}
          />
        </Panel>
      )}
      {values.isEdit && (
        <RatingChoice
          rating={values.rating}
          onChange={(rating) => update((entry) => ({ ...entry, rating }))}
        />
      )}
      {isMoreOpen && (
        <MoreSheet values={values} errors={errors} update={update} onClose={() => setMoreOpen(false)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  details: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 4 },
  row: { flexDirection: 'row' },
  refused: { borderWidth: 2, borderColor: colors.text },
  name: { flex: 1, paddingLeft: 14, paddingRight: 4, fontSize: 15 },
  named: { fontWeight: '600' },
  memo: { height: 72, paddingVertical: 4, textAlignVertical: 'top' },
}));
