import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Tap } from '@/components/kit/Tap';
import { SameAgainSheet } from '@/components/sameAgain/SameAgainSheet';
import { TemplateTile } from '@/components/sameAgain/TemplateTile';
import type { UpdateEntry } from '@/hooks/entry/useEntryForm';
import { useOtherDrafts, usePrefill } from '@/hooks/entry/useEntryOffers';
import { useTemplates } from '@/hooks/useTemplates';
import { GUTTER, TARGET } from '@/lib/look/metrics';
import { DraftTile } from './DraftTile';
import { useChosenInView } from './useChosenInView';

type Props = { entryId: string; chosenKey: string | undefined; update: UpdateEntry };

/** What a new entry can start from: unfinished entries, then the templates. */
export const OfferStrip = memo(function OfferStrip({ entryId, chosenKey, update }: Props): ReactNode {
  const templates = useTemplates();
  const { drafts, discard } = useOtherDrafts(entryId);
  const prefill = usePrefill(update);
  const [isShowingAll, setShowingAll] = useState(false);
  const { scrollProps, placeChip } = useChosenInView(chosenKey ? [chosenKey] : []);

  if (!templates) return <View style={styles.strip} />;
  if (templates.length + drafts.length === 0) {
    return (
      <Copy variant="caption" tone="muted" style={styles.howTo}>
        Record something twice and it waits here, one tap away.
      </Copy>
    );
  }
  return (
    <View style={styles.strip}>
      <ScrollView
        key={drafts.length}
        {...scrollProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      >
        {drafts.map(({ values }) => (
          <DraftTile key={values.id} values={values} onDiscard={() => discard(values.id)} />
        ))}
        {templates.map((template) => (
          <TemplateTile
            key={template.key}
            template={template}
            among={templates}
            onLayout={({ nativeEvent }) => placeChip(template.key, nativeEvent.layout)}
            isChosen={template.key === chosenKey}
            onPress={() => prefill(template.key === chosenKey ? undefined : template)}
          />
        ))}
      </ScrollView>
      {templates.length > 0 && (
        <Tap onPress={() => setShowingAll(true)} style={styles.all}>
          <Copy variant="label">All</Copy>
        </Tap>
      )}
      {isShowingAll && (
        <SameAgainSheet templates={templates} onChoose={prefill} onClose={() => setShowingAll(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  howTo: { paddingHorizontal: GUTTER, paddingBottom: 8, textAlign: 'center' },
  strip: { minHeight: 60, flexDirection: 'row', paddingBottom: 8 },
  tiles: { gap: 8, paddingHorizontal: GUTTER },
  all: { minWidth: TARGET, justifyContent: 'center', paddingLeft: 12, paddingRight: GUTTER + 4 },
});
