import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardTap } from '@/components/kit/CardTap';
import { Copy } from '@/components/kit/Copy';
import type { TapProps } from '@/components/kit/Tap';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { themedStyles } from '@/hooks/useColors';
import type { Photo } from '@/lib/diary/shape';
import { TIGHT_TEXT_SCALE } from '@/lib/look/metrics';

type Props = TapProps & {
  photo: Photo | undefined;
  tagIds: readonly string[];
  title: string;
  /** Follows the title, and is never cut. */
  suffix?: string;
  detail: string;
  isChosen?: boolean;
};

/** A small card in a strip: a thumbnail beside two lines. */
export function Tile({ photo, tagIds, title, suffix, detail, isChosen, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE, selectable: false };
  return (
    <CardTap style={[styles.tile, isChosen && styles.chosen, style]} {...rest}>
      <Thumbnail photo={photo} tagIds={tagIds} size={40} />
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Copy variant="label" style={styles.words} {...oneLine}>
            {title}
          </Copy>
          {suffix && (
            <Copy variant="caption" tone="muted" style={styles.suffix} {...oneLine}>
              {suffix}
            </Copy>
          )}
        </View>
        <Copy variant="caption" tone="muted" {...oneLine}>
          {detail}
        </Copy>
      </View>
    </CardTap>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    height: 52,
    maxWidth: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 5,
    paddingRight: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chosen: { borderWidth: 2, borderColor: colors.primary, paddingLeft: 4, paddingRight: 11 },
  words: { flexShrink: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  suffix: { flexShrink: 0 },
}));
