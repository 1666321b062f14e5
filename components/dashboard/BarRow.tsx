import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { themedStyles } from '@/hooks/useColors';
import { GAP, GUTTER } from '@/lib/look/metrics';

type Props = {
  name: string;
  figure: string;
  /** Stands beside the figure. */
  note: string | undefined;
  /** How much of the bar is filled, from 0 to 1. */
  share: number;
  color: string;
  testID: string;
};

/** A name and its figures, over a bar. */
export function BarRow({ name, figure, note, share, color, testID }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible testID={testID} style={styles.row}>
      <View style={styles.words}>
        <Copy variant="strong" style={styles.name}>
          {name}
        </Copy>
        <View style={[styles.words, styles.figures]}>
          {note && (
            <Copy variant="small" tone="muted">
              {note}
            </Copy>
          )}
          <Copy variant="strong">{figure}</Copy>
        </View>
      </View>
      <View style={styles.track}>
        {share > 0 && <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 14 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  name: { flexShrink: 1 },
  figures: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.fill },
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
}));
