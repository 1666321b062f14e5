import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { themedStyles } from '@/hooks/useColors';
import { useTextScale } from '@/hooks/useTextScale';

type Props = { names: readonly string[]; marks: readonly string[] };

/**
 * A single row of chips. Chips that overflow wrap to a clipped second row, so none is partly visible.
 * All `marks` share the first chip, which cannot wrap.
 */
export function TagLine({ names, marks }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.line, { height: 4 + 16 * useTextScale() }]}>
      {marks.length > 0 && (
        <Copy variant="caption" numberOfLines={1} style={[styles.chip, styles.mark]}>
          {marks.join(' · ')}
        </Copy>
      )}
      {names.map((name, index) => (
        <Copy key={index} variant="caption" tone="muted" numberOfLines={1} style={styles.chip}>
          {name}
        </Copy>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, overflow: 'hidden' },
  chip: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  mark: { fontWeight: '600' },
}));
