import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import type { Progress } from '@/lib/basics/progress';
import { Copy } from './Copy';

export function ProgressLine({ stage, percent }: Progress): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={stage}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.line}
    >
      <View style={styles.words}>
        <Copy variant="label" style={styles.stage}>
          {stage}
        </Copy>
        <Copy variant="label" tone="muted">
          {percent}%
        </Copy>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexGrow: 1, flexShrink: 1, gap: 6 },
  words: { flexDirection: 'row', gap: 8 },
  stage: { flex: 1 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.outline },
  bar: { flex: 1, backgroundColor: colors.primary },
}));
