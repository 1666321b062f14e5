import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Panel } from '@/components/kit/Panel';
import { PillButton } from '@/components/kit/PillButton';
import { PillSelector } from '@/components/kit/PillSelector';
import { ScrollScreen } from '@/components/kit/ScrollScreen';
import { useTags } from '@/hooks/useDiary';
import { announce } from '@/hooks/useNotice';
import { GROUP_TITLES, TAG_GROUPS } from '@/lib/diary/defaultTags';
import type { TagGroup } from '@/lib/diary/shape';
import { tagsIn } from '@/lib/diary/tags';
import { NewTagQuestion } from './NewTagQuestion';
import { TagRow } from './TagRow';

export function TagManager(): ReactNode {
  const [group, setGroup] = useState<TagGroup>('purpose');
  const [openId, setOpenId] = useState<string>();
  const [isAdding, setAdding] = useState(false);
  const tags = tagsIn(useTags(), group);

  return (
    <ScrollScreen
      title="Tags"
      footer={
        <PillButton
          mode="contained"
          icon="plus"
          label="New tag"
          onPress={() => setAdding(true)}
          style={styles.wide}
        />
      }
    >
      <PillSelector
        label="Tag group"
        options={TAG_GROUPS}
        titles={GROUP_TITLES}
        chosen={group}
        onChoose={setGroup}
      />
      <Panel>
        {tags.map((tag, index) => (
          <TagRow
            key={tag.id}
            tag={tag}
            isFirst={index === 0}
            isLast={index === tags.length - 1}
            isOpen={tag.id === openId}
            onToggle={() => setOpenId(tag.id === openId ? undefined : tag.id)}
          />
        ))}
      </Panel>
      <Copy variant="small" tone="muted" style={styles.note}>
        A hidden tag is not offered for new records, and stays on those that have it. Default tags can be
        renamed and hidden, but not deleted.
      </Copy>
      {isAdding && (
        <NewTagQuestion
          group={group}
          // The end of a long list is out of sight.
          onAdded={() => announce(`Added to the ${group} tags`)}
          onClose={() => setAdding(false)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 }, note: { paddingHorizontal: 4 } });
