import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { FieldError } from '@/components/kit/FieldError';
import { Glyph } from '@/components/kit/Glyph';
import { Header } from '@/components/kit/Header';
import { PillButton } from '@/components/kit/PillButton';
import { RoundButton } from '@/components/kit/RoundButton';
import { Tap } from '@/components/kit/Tap';
import type { UpdateEntry } from '@/hooks/entry/useEntryForm';
import { goBack } from '@/hooks/navigation';
import { useNow } from '@/hooks/useDiary';
import { dayOf, type Stamp } from '@/lib/basics/time';
import { dateLabel, stampLabel } from '@/lib/basics/timeLabels';
import { datedByUser, datedNow } from '@/lib/diary/entry/dating';
import type { EntryValues } from '@/lib/diary/entry/values';
import { isScheduled } from '@/lib/diary/records';
import { GUTTER, TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { DateSheet } from './DateSheet';

const DATE_NOTES: Partial<Record<EntryValues['datedBy'], string>> = {
  photo: 'Dated by the photo',
  draft: 'Dated when you began it',
};

type Props = {
  isEdit: boolean;
  /** The date is then that of the first payment. */
  isPlan: boolean;
  error: string | undefined;
  /** Absent while the entry follows the clock. */
  occurredAt: Stamp | undefined;
  datedBy: EntryValues['datedBy'];
  update: UpdateEntry;
};

export const EntryHeader = memo(function EntryHeader({
  isEdit,
  isPlan,
  error,
  datedBy,
  update,
  ...props
}: Props): ReactNode {
  const now = useNow();
  const [isChoosing, setChoosing] = useState(false);
  const occurredAt = props.occurredAt ?? now;
  const label = isPlan
    ? `From ${dateLabel(dayOf(occurredAt), dayOf(now))}`
    : stampLabel(occurredAt, dayOf(now));
  const note = DATE_NOTES[datedBy];
  return (
    <View>
      <Header
        title={isPlan ? 'Edit plan' : isEdit ? 'Edit record' : 'New record'}
        leading={<RoundButton icon="close" label="Close" onPress={goBack} />}
        trailing={
          <Tap aria-label={`Date and time, ${label}`} onPress={() => setChoosing(true)} style={styles.date}>
            <Copy
              variant="caption"
              numberOfLines={3}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={styles.dateText}
            >
              {label}
            </Copy>
            <Glyph name="chevron-down" size={16} />
          </Tap>
        }
      />
      {note && (
        <View style={styles.note}>
          <Copy variant="small" tone="muted" style={styles.noteText}>
            {note}
          </Copy>
          <PillButton mode="text" label="Use now" onPress={() => update(datedNow)} />
        </View>
      )}
      {!isChoosing && <FieldError message={error} style={styles.error} />}
      {isChoosing && (
        <DateSheet
          title={isPlan ? 'First payment' : 'When was it?'}
          error={error}
          occurredAt={occurredAt}
          isScheduled={datedBy !== 'now' && isScheduled({ occurredAt }, now)}
          onChange={(stamp) => update((values) => datedByUser(values, stamp))}
          onUseNow={() => update(datedByUser)}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  date: {
    flexShrink: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingRight: 8,
  },
  dateText: { flexShrink: 1, textAlign: 'right', fontSize: 13, fontWeight: '600' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -6,
    paddingLeft: GUTTER + 4,
    paddingRight: 6,
  },
  noteText: { flex: 1 },
  error: { paddingHorizontal: GUTTER, paddingBottom: 6 },
});
