import type { ReactNode } from 'react';
import { MoneyField } from '@/components/kit/MoneyField';
import { Panel } from '@/components/kit/Panel';
import { PillButton } from '@/components/kit/PillButton';
import { Sheet } from '@/components/kit/Sheet';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { TextField } from '@/components/kit/TextField';
import type { UpdateEntry } from '@/hooks/entry/useEntryForm';
import { useToday } from '@/hooks/useDiary';
import type { EntryErrors, EntryValues } from '@/lib/diary/entry/values';
import { MORE_LABELS, repeatNote } from '@/lib/views/moreOptions';
import { MoreSummary } from './MoreSummary';

type Props = { values: EntryValues; errors: EntryErrors; update: UpdateEntry; onClose(): void };

/** Split, reimbursement, instalments and recurring. */
export function MoreSheet({ values, errors, update, onClose }: Props): ReactNode {
  const today = useToday();
  const set = (fields: Partial<EntryValues>): void => update((entry) => ({ ...entry, ...fields }));
  const payment = values.plan ? 'On this payment alone' : 'On the first payment';
  return (
    <Sheet title="More" onClose={onClose}>
      <MoreSummary values={values} error={errors.amount} />
      <Panel>
        <MoneyField
          label={MORE_LABELS.share}
          placeholder="All of it"
          note="Of a bill that is split"
          amount={values.share}
          currency={values.currency}
          error={errors.share}
          onChange={(share) => set({ share })}
        />
        <MoneyField
          label={MORE_LABELS.paidBack}
          placeholder="Nothing"
          note={values.months ? payment : 'Can be added later, by editing the record'}
          amount={values.paidBack}
          currency={values.currency}
          error={errors.paidBack}
          onChange={(paidBack) => set({ paidBack })}
        />
      </Panel>
      <Panel>
        <TextField
          label={MORE_LABELS.months}
          placeholder="None, or 2 to 36"
          inputMode="numeric"
          value={values.months}
          error={errors.months}
          onChangeText={(months) => set({ months })}
        />
        <SwitchRow
          label="Repeat monthly"
          detail={repeatNote(values, today)}
          isOn={values.repeats}
          onChange={(repeats) => set({ repeats })}
        />
      </Panel>
      <PillButton mode="contained" label="Done" onPress={onClose} />
    </Sheet>
  );
}
