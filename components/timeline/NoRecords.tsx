import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { PillButton } from '@/components/kit/PillButton';
import { Restore } from '@/components/settings/Restore';
import { openEntry } from '@/hooks/navigation';
import { useDiaryPart } from '@/hooks/useDiary';

/** The Timeline's welcome, for as long as the diary is empty. */
export function NoRecords(): ReactNode {
  if (useDiaryPart((diary) => diary.months.length > 0)) return null;
  return (
    <BlankSlate icon="camera-outline" title="No records yet" text="A record is a photo, an amount and a tag.">
      <PillButton mode="contained" label="Make the first record" onPress={openEntry} />
      <Restore>
        {(choose) => <PillButton mode="text" label="Restore from backup file" onPress={choose} />}
      </Restore>
    </BlankSlate>
  );
}
