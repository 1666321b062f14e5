import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionRow } from '@/components/kit/ActionRow';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Panel } from '@/components/kit/Panel';
import { PillSelector } from '@/components/kit/PillSelector';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { MonthControls } from '@/components/month/MonthControls';
import { FloatingAdd } from '@/components/sameAgain/FloatingAdd';
import { useMonth } from '@/hooks/useMonth';
import { GROUP_TITLES, TAG_GROUPS } from '@/lib/diary/defaultTags';
import type { TagGroup } from '@/lib/diary/shape';
import { PatternCard } from './PatternCard';
import { Segment } from './Segment';

export function DashboardTab(): ReactNode {
  const { diary, now, spending } = useMonth();
  const [group, setGroup] = useState<TagGroup>('purpose');
  return (
    <ScrollScreen isTab title="Dashboard" floating={<FloatingAdd />}>
      <MonthControls spending={spending} />
      {spending.records.length === 0 ? (
        <BlankSlate
          icon="chart-donut"
          title="No records in this month"
          text="Add one with +, or turn to another month."
        />
      ) : (
        <>
          <PillSelector
            label="Split by"
            options={TAG_GROUPS}
            titles={GROUP_TITLES}
            chosen={group}
            onChoose={setGroup}
          />
          <Segment spending={spending} tags={diary.tags} group={group} />
          <PatternCard spending={spending} now={now} />
        </>
      )}
      <Panel>
        <ActionRow
          icon="wallet-outline"
          label="Spare money"
          detail="An estimate of what is available now"
          onPress={() => router.navigate('/spare-money')}
        />
      </Panel>
    </ScrollScreen>
  );
}
