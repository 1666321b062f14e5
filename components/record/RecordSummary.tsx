import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardTap } from '@/components/kit/CardTap';
import { Copy } from '@/components/kit/Copy';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { useDiaryPart, useTags } from '@/hooks/useDiary';
import type { DiaryRecord, Photo } from '@/lib/diary/shape';
import { GAP, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { recordMark } from '@/lib/views/recordMark';
import { tagNames, UNTAGGED } from '@/lib/views/titles';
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
  const names = tagNames(useTags(), record.tagIds);
  // A record without a name goes by its first tag.
  const [title, ...chips] = [record.name ?? [], names.length > 0 ? names : UNTAGGED].flat();
  const allMarks = [useDiaryPart((diary) => recordMark(diary, record)) ?? [], marks].flat();
  const spoken = [title, ...allMarks, ...chips, figure, note];
  return (
    <CardTap
      aria-label={labelPrefix + spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Thumbnail photo={photo} tagIds={record.tagIds} size={56} />
      <View style={styles.words}>
        <Copy variant="strong" numberOfLines={1}>
          {title}
        </Copy>
        {allMarks.length + chips.length > 0 && <TagLine names={chips} marks={allMarks} />}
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
    </CardTap>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: GAP, padding: 10, paddingRight: 14 },
  words: { flex: 1, gap: 4 },
  figures: { alignItems: 'flex-end' },
  longFigure: { fontSize: 12 },
});
