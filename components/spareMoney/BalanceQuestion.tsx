import { useState, type ReactNode } from 'react';
import { MoneyField } from '@/components/kit/MoneyField';
import { Panel } from '@/components/kit/Panel';
import { Question } from '@/components/kit/Question';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { useChange, useMoneyStyle } from '@/hooks/useDiary';
import { typedAmount } from '@/lib/basics/amountInput';
import { hasMinus, signedText, withMinus } from '@/lib/basics/amountSign';
import { showMoney } from '@/lib/basics/money';
import { success, type Result } from '@/lib/basics/result';
import { readBalance, withBalance, withoutBalance, type Pocket } from '@/lib/diary/balances';
import type { Balance } from '@/lib/diary/shape';

type Props = { title: string; pocket: Pocket; balance: Balance | undefined; onClose(): void };

export function BalanceQuestion({ title, pocket, balance, onClose }: Props): ReactNode {
  const style = useMoneyStyle();
  const change = useChange();
  const [text, setText] = useState(balance ? signedText(balance, style) : '');
  const [refusal, setRefusal] = useState<{ text: string; reason: string }>();
  const { means, currency } = pocket;
  const amount = readBalance(pocket, text, style);
  const unreadable = amount.ok || withMinus(text, false).trim() === '' ? undefined : amount.reason;

  const finish = (saved: Result<unknown>): void =>
    saved.ok ? onClose() : setRefusal({ text, reason: saved.reason });
  const remove = (): void => void change((diary) => success(withoutBalance(diary, pocket))).then(finish);

  function save(): void {
    if (!amount.ok) return finish(amount);
    void change((diary, moment) => success(withBalance(diary, pocket, amount.value, moment))).then(finish);
  }

  return (
    <Question
      title={title}
      answers={[...(balance ? [{ label: 'Remove', onPress: remove }] : []), { label: 'Save', onPress: save }]}
      onCancel={onClose}
    >
      <Panel>
        <MoneyField
          autoFocus
          label="Balance"
          amount={typedAmount(text)}
          currency={currency}
          note={amount.ok ? `Read as ${showMoney({ amount: amount.value, currency }, style)}` : undefined}
          error={refusal?.text === text ? refusal.reason : unreadable}
          onChange={(typed) => setText(typed.text)}
          onSubmitEditing={save}
        />
        {/* A phone's number pad has no minus. */}
        {means === 'bank' && (
          <SwitchRow
            label="Below zero"
            isOn={hasMinus(text)}
            onChange={(isBelow) => setText(withMinus(text, isBelow))}
          />
        )}
      </Panel>
    </Question>
  );
}
