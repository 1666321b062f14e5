import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { Panel } from '@/components/kit/Panel';
import { PhotoView } from '@/components/photo/PhotoView';
import { tagGlyph } from '@/components/photo/tagGlyph';
import { RATINGS } from '@/components/record/RatingChoice';
import { TagLine } from '@/components/record/TagLine';
import { themedStyles } from '@/hooks/useColors';
import { useDiaryPart, useIsScheduled, useMoneyStyle, usePhotoOf, useTags, useToday } from '@/hooks/useDiary';
import { stampLabel } from '@/lib/basics/timeLabels';
import type { DiaryRecord } from '@/lib/diary/shape';
import { GAP, GUTTER, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { figuresOf } from '@/lib/views/figures';
import { recordMark } from '@/lib/views/recordMark';
import { tagNames, titleOf } from '@/lib/views/titles';

const TIGHT = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

type Props = { record: DiaryRecord; fit: 'cover' | 'contain' };

/** One record, filling its parent: a page of the viewer, or a card of Recap. */
export const RecordCard = memo(function RecordCard({ record, fit }: Props): ReactNode {
  const styles = useStyles();
  const tags = useTags();
  const photo = usePhotoOf(record);
  const title = titleOf(tags, record);
  const { figure, note } = figuresOf(record, useMoneyStyle());
  const when = stampLabel(record.occurredAt, useToday());
  const names = tagNames(tags, record.tagIds);
  const marks = [
    RATINGS.find(({ rating }) => rating === record.rating)?.label ?? [],
    useDiaryPart((diary) => recordMark(diary, record)) ?? [],
    useIsScheduled(record) ? 'Scheduled' : [],
  ].flat();
  const spoken = [title, figure, note, when, ...marks, ...(record.name ? names : []), record.memo];
  return (
    <Panel accessible role="group" aria-label={spoken.filter(Boolean).join(', ')} style={styles.fill}>
      {photo ? (
        <PhotoView photo={photo} quality="full" fit={fit} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.centred]}>
          <Glyph name={tagGlyph(record.tagIds)} size={64} tone="muted" />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <Copy variant="title" numberOfLines={2} style={styles.title} {...TIGHT}>
            {title}
          </Copy>
          <Copy variant="title" {...TIGHT}>
            {figure}
          </Copy>
        </View>
        <View style={styles.line}>
          {[when, note].map((text, index) => (
            <Copy key={index} variant="small" tone="muted" {...TIGHT}>
              {text}
            </Copy>
          ))}
        </View>
        <TagLine names={names} marks={marks} />
        {!!record.memo && (
          <Copy variant="small" numberOfLines={2} {...TIGHT}>
            {record.memo}
          </Copy>
        )}
      </View>
    </Panel>
  );
});

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  picture: { flex: 1, backgroundColor: colors.fill },
  centred: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  words: { gap: 6, paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP },
  title: { flexShrink: 1 },
}));
