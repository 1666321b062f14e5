import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/kit/FieldError';
import { NewTagQuestion } from '@/components/tags/NewTagQuestion';
import { themedStyles } from '@/hooks/useColors';
import { useTags } from '@/hooks/useDiary';
import { TAG_GROUPS } from '@/lib/diary/defaultTags';
import { withTagToggled } from '@/lib/diary/entry/values';
import type { TagGroup } from '@/lib/diary/shape';
import { tagsIn } from '@/lib/diary/tags';
import { GUTTER, RADIUS } from '@/lib/look/metrics';
import { TagShelf } from './TagShelf';

type Props = {
  chosenIds: readonly string[];
  error: string | undefined;
  /** Edits any form that has tags. */
  update(edit: <Values extends { tagIds: readonly string[] }>(values: Values) => Values): void;
};

export const TagGroups = memo(function TagGroups({ chosenIds, error, update }: Props): ReactNode {
  const styles = useStyles();
  const tags = useTags();
  const [addingTo, setAddingTo] = useState<TagGroup>();
  // A hidden tag that is taken off keeps its chip, so that it can be put back.
  const [toggledIds, setToggledIds] = useState<readonly string[]>([]);

  function toggle(id: string): void {
    setToggledIds([...toggledIds, id]);
    update((values) => withTagToggled(values, id));
  }

  return (
    <View testID="tag-groups" style={styles.groups}>
      {TAG_GROUPS.map((group, index) => (
        <View key={group}>
          {index > 0 && <View style={styles.divider} />}
          <TagShelf
            group={group}
            tags={tagsIn(tags, group).filter(
              ({ id, hidden }) => !hidden || chosenIds.includes(id) || toggledIds.includes(id),
            )}
            chosenIds={chosenIds}
            onToggle={toggle}
            onAdd={() => setAddingTo(group)}
          />
        </View>
      ))}
      <FieldError message={error} style={styles.error} />
      {error && <View style={styles.outline} />}
      {addingTo && (
        <NewTagQuestion group={addingTo} onAdded={toggle} onClose={() => setAddingTo(undefined)} />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  groups: { paddingTop: 3 },
  divider: { height: 1, marginVertical: 1, marginHorizontal: GUTTER, backgroundColor: colors.outline },
  error: { paddingHorizontal: GUTTER + 4, paddingBottom: 8, paddingTop: 2 },
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 8,
    right: 8,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
}));
