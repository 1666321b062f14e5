import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { RoundButton } from '@/components/kit/RoundButton';
import { GROUP_TITLES } from '@/lib/diary/defaultTags';
import type { Tag, TagGroup } from '@/lib/diary/shape';
import { GUTTER } from '@/lib/look/metrics';
import { useChosenInView } from './useChosenInView';

// Chips are dealt to the rows in runs, so that a new tag moves none of the others.
const RUN = 4;

type Props = {
  group: TagGroup;
  tags: readonly Tag[];
  chosenIds: readonly string[];
  onToggle(id: string): void;
  onAdd(): void;
};

/** One group's chips: rows that scroll sideways, or opened out in full. */
export function TagShelf({ group, tags, chosenIds, onToggle, onAdd }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = tags.map((tag) => tag.id).filter((id) => chosenIds.includes(id));
  const { scrollProps, placeChip } = useChosenInView(chosen, () => setOpen(true));

  const chips = [
    ...tags.map(({ id, name }) => (
      <Chip
        key={id}
        text={name}
        checked={chosen.includes(id)}
        onPress={() => onToggle(id)}
        onLayout={isOpen ? undefined : ({ nativeEvent }) => placeChip(id, nativeEvent.layout)}
      />
    )),
    <Chip key="new" icon="plus" text="New tag" aria-label={`New tag for ${group}`} onPress={onAdd} />,
  ];
  const rows = group === 'purpose' ? [0, 1] : [0];

  return (
    <View role="group" aria-label={GROUP_TITLES[group]} style={styles.shelf}>
      {isOpen ? (
        <View style={[styles.row, styles.opened]}>{chips}</View>
      ) : (
        <ScrollView
          {...scrollProps}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {/* A browser reports a chip's place only when it is new or resized. */}
          <View key={tags.length}>
            {rows.map((row) => (
              <View key={row} style={styles.row}>
                {chips.filter((_, index) => Math.floor(index / RUN) % rows.length === row)}
              </View>
            ))}
          </View>
        </ScrollView>
      )}
      <RoundButton
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        size={36}
        label={`Every ${group} tag`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={isOpen && styles.atTop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', paddingRight: 6 },
  row: { flexDirection: 'row', columnGap: 6, paddingLeft: GUTTER },
  opened: { flex: 1, flexWrap: 'wrap' },
  atTop: { alignSelf: 'flex-start' },
});
