import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { RoundButton } from '@/components/kit/RoundButton';
import { Tap } from '@/components/kit/Tap';
import { useChangeOrSay } from '@/hooks/useDiary';
import { success } from '@/lib/basics/result';
import type { Tag } from '@/lib/diary/shape';
import { moveTag } from '@/lib/diary/tags';
import { TagActions } from './TagActions';

type Props = { tag: Tag; isFirst: boolean; isLast: boolean; isOpen: boolean; onToggle(): void };

/** A tag with its two arrows. A tap on the name opens its other actions. */
export function TagRow({ tag, isFirst, isLast, isOpen, onToggle }: Props): ReactNode {
  const change = useChangeOrSay();
  const move = (step: -1 | 1): void => change((diary) => success(moveTag(diary, tag, step)));
  return (
    <View>
      <View style={styles.row}>
        <Tap
          testID="tag-row"
          aria-label={tag.hidden ? `${tag.name}, hidden` : tag.name}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.opener}
        >
          <Glyph name={isOpen ? 'chevron-down' : 'chevron-right'} tone="muted" />
          <View style={styles.words}>
            <Copy variant="strong" tone={tag.hidden ? 'muted' : 'text'}>
              {tag.name}
            </Copy>
            {tag.hidden && (
              <Copy variant="caption" tone="muted">
                Hidden
              </Copy>
            )}
          </View>
        </Tap>
        <RoundButton
          look="outlined"
          size={34}
          icon="arrow-up"
          label={`Move up: ${tag.name}`}
          disabled={isFirst}
          onPress={() => move(-1)}
        />
        <RoundButton
          look="outlined"
          size={34}
          icon="arrow-down"
          label={`Move down: ${tag.name}`}
          disabled={isLast}
          onPress={() => move(1)}
        />
      </View>
      {isOpen && <TagActions tag={tag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  opener: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 6, padding: 8 },
  words: { flex: 1 },
});
