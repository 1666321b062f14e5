import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Tap } from '@/components/kit/Tap';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { useDiaryPart, useTags } from '@/hooks/useDiary';
import type { DiaryRecord, Photo } from '@/lib/diary/shape';
import { GAP, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { recordMark } from '@/lib/views/recordMark';
import { tagNames, titleOf, UNTAGGED } from '@/lib/views/titles';
import { TagLine } from './TagLine';

const LONG_FIGURE = 12;

type Props = {
  record: DiaryRecord;
  photo: Photo | undefined;
  figure: string;
  /** A small line under the figure. */
  note?: string;
  /** Words such as "Scheduled", shown before the tags. */
  marks?: readonly string[];
  labelPrefix?: string;
  onPress(): void;
};

/** A record as a row: thumbnail, name over tags, and a figure. */
export function RecordSummary({
  record,
  photo,
  figure,
  note,
  marks = [],
  labelPrefix = '',
  onPress,
}: Props): ReactNode {
  const tags = useTags();
  const names = tagNames(tags, record.tagIds);
  const chips = names.length > 0 ? names : [UNTAGGED];
  const allMarks = [useDiaryPart((diary) => recordMark(diary, record)) ?? [], marks].flat();
  const spoken = [titleOf(tags, record), figure, note, ...allMarks, ...(record.name ? chips : [])];
  return (
    <Tap aria-label={labelPrefix + spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <Thumbnail photo={photo} tagIds={record.tagIds} size={56} />
      <View style={styles.words}>
        <Copy variant="strong" numberOfLines={1}>
          {record.name ?? chips[0]}
        </Copy>
        <TagLine names={chips} marks={allMarks} />
      </View>
      <View style={styles.figures}>
        <Copy
          variant="strong"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={figure.length > LONG_FIGURE && styles.longFigure}
        >
          {figure}
        </Copy>
        {note && (
          <Copy variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {note}
          </Copy>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: GAP, padding: 10, paddingRight: 14 },
  words: { flex: 1, gap: 4 },
  figures: { alignItems: 'flex-end' },
  longFigure: { fontSize: 12 },
});
