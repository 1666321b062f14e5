import { memo, type ReactNode } from 'react';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { tagGlyph } from '@/components/photo/tagGlyph';
import { openViewer } from '@/hooks/useAlbum';
import { useMoneyStyle, usePhotoOf, useTags, useToday } from '@/hooks/useDiary';
import { fittedFigure } from '@/lib/basics/fittedFigure';
import { currencyPrefix } from '@/lib/basics/money';
import { stampLabel } from '@/lib/basics/timeLabels';
import { myAmount } from '@/lib/diary/records';
import type { DiaryRecord } from '@/lib/diary/shape';
import { TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { titleOf } from '@/lib/views/titles';
import { Square } from './Square';

/** What the smallest tile has left beside a currency's code. */
const FIGURE_EMS = 5;

type Props = { albumId: string; record: DiaryRecord; size: number };

/** A record's photo, or its name and amount if it has none. */
export const RecordTile = memo(function RecordTile({ albumId, record, size }: Props): ReactNode {
  const title = titleOf(useTags(), record);
  const moneyStyle = useMoneyStyle();
  const { currency } = record;
  const figure =
    currencyPrefix(currency, moneyStyle) +
    fittedFigure({ amount: myAmount(record), currency }, moneyStyle, FIGURE_EMS);
  return (
    <Tap
      testID="record-tile"
      aria-label={`${title}, ${figure}, ${stampLabel(record.occurredAt, useToday())}`}
      onPress={() => openViewer(albumId, record.id)}
    >
      <Square photo={usePhotoOf(record)} size={size} radius={10}>
        <Glyph name={tagGlyph(record.tagIds)} tone="muted" />
        <Copy variant="label" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {title}
        </Copy>
        <Copy
          variant="caption"
          tone="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {figure}
        </Copy>
      </Square>
    </Tap>
  );
});
