import { useRef, useState, type ReactNode } from 'react';
import type { Result } from '@/lib/basics/result';
import { Panel } from './Panel';
import { Question } from './Question';
import { TextField } from './TextField';

type Props = {
  title: string;
  label: string;
  initialName?: string;
  inputMode?: 'text' | 'numeric';
  /** The main button's label for what has been typed, and a line that explains it if need be. */
  answerFor(name: string): { label: string; text?: string };
  /** A failure is shown under the field; a success closes the dialog. */
  onSubmit(name: string): Promise<Result<unknown>>;
  onClose(): void;
};

/** A dialog that asks for one name. */
export function NameQuestion({
  title,
  label,
  initialName = '',
  inputMode,
  answerFor,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const [name, setName] = useState(initialName);
  const [refusal, setRefusal] = useState<{ name: string; reason: string }>();
  const isSubmitting = useRef(false);
  const answer = answerFor(name);

  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const outcome = await onSubmit(name);
    isSubmitting.current = false;
    if (outcome.ok) onClose();
    else setRefusal({ name, reason: outcome.reason });
  }

  return (
    <Question
      title={title}
      text={answer.text}
      answers={[{ label: answer.label, onPress: () => void submit() }]}
      onCancel={onClose}
    >
      <Panel>
        <TextField
          autoFocus
          label={label}
          inputMode={inputMode}
          value={name}
          onChangeText={setName}
          onSubmitEditing={() => void submit()}
          error={refusal?.name === name ? refusal.reason : undefined}
        />
      </Panel>
    </Question>
  );
}
