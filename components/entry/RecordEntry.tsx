import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/kit/Screen';
import { useEntry } from '@/hooks/entry/useEntry';
import type { EntryStart } from '@/hooks/entry/useEntryStart';
import { useKeypad } from '@/hooks/entry/useKeypad';
import { followsClock } from '@/lib/diary/entry/values';
import { moneyError } from '@/lib/views/moreOptions';
import { AmountBox } from './AmountBox';
import { Details } from './Details';
import { EditActions } from './EditActions';
import { EntryFoot } from './EntryFoot';
import { EntryHeader } from './EntryHeader';
import { Keypad } from './Keypad';
import { LeaveGuard } from './LeaveGuard';
import { OfferStrip } from './OfferStrip';
import { PhotoSlot } from './PhotoSlot';
import { SaveBar } from './SaveBar';
import { TagGroups } from './TagGroups';
import { useEntryScroll } from './useEntryScroll';

/** The amount stays in view when the middle scrolls. */
const STICKY = [2];

export function RecordEntry({ start }: { start: EntryStart }): ReactNode {
  const { form, photo, hasUnsavedEdit, remove } = useEntry(start);
  const { values, errors, update } = form;
  const keypad = useKeypad(form);
  const scroll = useEntryScroll(form, keypad.typingIn !== undefined);

  function showKeypad(): void {
    Keyboard.dismiss();
    keypad.comeBack();
  }

  return (
    <Screen hidesNotices>
      <EntryHeader
        isEdit={values.isEdit}
        isPlan={!!values.plan}
        error={errors.occurredAt}
        occurredAt={followsClock(values) ? undefined : values.occurredAt}
        datedBy={values.datedBy}
        update={update}
      />
      <ScrollView
        {...scroll}
        stickyHeaderIndices={STICKY}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.middle}
      >
        {values.isEdit ? (
          <EditActions
            id={values.id}
            payments={values.plan?.payments.length ?? 1}
            isInstance={!!values.isInstance}
            onRemove={remove}
          />
        ) : (
          <OfferStrip entryId={values.id} chosenKey={values.prefill?.key} update={update} />
        )}
        <PhotoSlot
          photo={values.photo}
          previewUri={photo.previewUri}
          error={photo.error}
          isCameraDenied={photo.isCameraDenied}
          onChoose={photo.choose}
          onRemove={photo.remove}
          onPlace={photo.place}
        />
        <View>
          <AmountBox
            values={values}
            error={keypad.refusal ?? moneyError(errors)}
            update={update}
            onFocus={keypad.comeBack}
            onSubmit={form.save}
          />
        </View>
        <TagGroups chosenIds={values.tagIds} error={errors.tagIds} update={update} />
        <Details
          values={values}
          errors={errors}
          update={update}
          onTyping={keypad.giveWay}
          onDone={showKeypad}
        />
      </ScrollView>
      <EntryFoot failure={form.failure}>
        {keypad.typingIn ? (
          <SaveBar
            typedName={keypad.typingIn === 'name' ? values.name : ''}
            isSaving={form.isSaving}
            update={update}
            onKeypad={showKeypad}
            onSave={form.save}
          />
        ) : (
          <Keypad
            currency={values.currency}
            isSaving={form.isSaving}
            onKey={keypad.press}
            onSave={form.save}
          />
        )}
      </EntryFoot>
      <LeaveGuard
        subject="record"
        hasUnsavedEdit={hasUnsavedEdit}
        isSaving={form.isSaving}
        phase={form.phase}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, paddingBottom: 8 } });
