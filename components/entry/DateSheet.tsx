import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClockRow } from '@/components/kit/ClockRow';
import { Copy } from '@/components/kit/Copy';
import { FieldError } from '@/components/kit/FieldError';
import { Panel } from '@/components/kit/Panel';
import { PillButton } from '@/components/kit/PillButton';
import { Sheet } from '@/components/kit/Sheet';
import { dayOf, movedTo, timeOf, type Stamp } from '@/lib/basics/time';

type Props = {
  title: string;
  error: string | undefined;
  occurredAt: Stamp;
  isScheduled: boolean;
  onChange(occurredAt: Stamp): void;
  onUseNow(): void;
  onClose(): void;
};

export function DateSheet({
  title,
  error,
  occurredAt,
  isScheduled,
  onChange,
  onUseNow,
  onClose,
}: Props): ReactNode {
  const day = dayOf(occurredAt);
  const time = timeOf(occurredAt);
  return (
    <Sheet title={title} onClose={onClose}>
      <Panel>
        <ClockRow
          mode="date"
          label="Date"
          value={day}
          onChange={(other) => onChange(movedTo(occurredAt, other, time))}
        />
        <ClockRow
          mode="time"
          label="Time"
          value={time}
          onChange={(other) => onChange(movedTo(occurredAt, day, other))}
        />
      </Panel>
      <FieldError message={error} />
      {isScheduled && !error && (
        <Copy variant="small" tone="muted">
          That is still to come, so the record will be marked as scheduled.
        </Copy>
      )}
      <View style={styles.buttons}>
        <PillButton label="Now" onPress={onUseNow} style={styles.button} />
        <PillButton mode="contained" label="Done" onPress={onClose} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
