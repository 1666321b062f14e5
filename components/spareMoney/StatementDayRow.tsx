import { useState, type ReactNode } from 'react';
import { ActionRow } from '@/components/kit/ActionRow';
import { NameQuestion } from '@/components/kit/NameQuestion';
import { useChange } from '@/hooks/useDiary';
import { withStatementDay } from '@/lib/diary/balances';

const TITLE = 'Card statement day';
const ANSWER = { label: 'Save', text: 'Card spending after this day of the month counts as unpaid.' };

type Props = { day: number };

export function StatementDayRow({ day }: Props): ReactNode {
  const change = useChange();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionRow
        icon="credit-card-outline"
        label={TITLE}
        detail={`Day ${day}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <NameQuestion
          title={TITLE}
          label="Day of month"
          inputMode="numeric"
          initialName={String(day)}
          answerFor={() => ANSWER}
          onSubmit={(text) => change((diary) => withStatementDay(diary, text))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
