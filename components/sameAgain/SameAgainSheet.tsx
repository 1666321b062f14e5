import type { ReactNode } from 'react';
import { Panel } from '@/components/kit/Panel';
import { Sheet } from '@/components/kit/Sheet';
import { RecordSummary } from '@/components/record/RecordSummary';
import { useShowMoney } from '@/hooks/useDiary';
import { counted } from '@/lib/basics/text';
import type { Template } from '@/lib/diary/shape';

type Props = { templates: readonly Template[]; onChoose(template: Template): void; onClose(): void };

export function SameAgainSheet({ templates, onChoose, onClose }: Props): ReactNode {
  const show = useShowMoney();
  return (
    <Sheet title="Bought the same again" onClose={onClose}>
      <Panel>
        {templates.map((template) => (
          <RecordSummary
            key={template.key}
            labelPrefix="Same again: "
            record={template.last}
            photo={template.photo}
            figure={show(template.last)}
            note={counted(template.count, 'time')}
            onPress={() => {
              onChoose(template);
              onClose();
            }}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
