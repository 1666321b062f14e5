import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { FieldError } from '@/components/kit/FieldError';
import { ProgressLine } from '@/components/kit/ProgressLine';
import { Question } from '@/components/kit/Question';
import { Waiting } from '@/components/kit/Waiting';
import type { RestoreState } from '@/hooks/archive/useRestore';
import { useDiaryPart, useToday } from '@/hooks/useDiary';
import { counted } from '@/lib/basics/text';
import { dayOf, timeOf } from '@/lib/basics/time';
import { dateLabel } from '@/lib/basics/timeLabels';
import { countRecords } from '@/lib/diary/records';
import { contentsOf, lossesOf } from './backupWords';

type Props = { state: RestoreState; onCancel(): void };

/** One dialog through every step, since iOS cannot open a second while the first is closing. */
export function RestoreQuestion({ state, onCancel }: Props): ReactNode {
  const today = useToday();
  const records = useDiaryPart(countRecords);

  switch (state.phase) {
    case 'opening':
      return (
        <Question title="Reading the file" answers={[]} onCancel={onCancel}>
          <View style={styles.waiting}>
            <Waiting />
          </View>
        </Question>
      );
    case 'asking': {
      const { createdAt } = state.manifest;
      return (
        <Question
          title="Restore this backup?"
          text={`It was made on ${dateLabel(dayOf(createdAt), today)} at ${timeOf(createdAt)} and holds ${contentsOf(state.manifest)}.`}
          answers={[{ label: 'Replace', onPress: state.replace }]}
          onCancel={onCancel}
        >
          <FieldError message={lossesOf(state.manifest)} />
          <Copy>
            The current data on this device ({counted(records, 'record')}) will be replaced. This cannot be
            undone.
          </Copy>
        </Question>
      );
    }
    case 'restoring':
      return (
        <Question
          title="Restoring"
          text="Nothing changes until every file is checked."
          answers={[]}
          onCancel={onCancel}
        >
          <ProgressLine stage="Reading records" percent={0} {...state.progress} />
        </Question>
      );
    case 'failed':
      return (
        <Question title="Nothing was restored" answers={[]} cancelLabel="Close" onCancel={onCancel}>
          <FieldError message={state.reason} />
          <Copy tone="muted">The data on this device is unchanged.</Copy>
        </Question>
      );
  }
}

const styles = StyleSheet.create({ waiting: { height: 56 } });
