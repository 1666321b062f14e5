import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { themedStyles } from '@/hooks/useColors';
import { useTextScale } from '@/hooks/useTextScale';

type Props = { names: readonly string[]; marks: readonly string[] };

/** One line of small chips. Those that do not fit wrap out of sight, so that none is cut in half. */
export function TagLine({ names, marks }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.line, { height: 4 + 16 * useTextScale() }]}>
      {[...marks, ...names].map((text, index) => (
        <Copy
          key={index}
          variant="caption"
          tone={index < marks.length ? 'text' : 'muted'}
          numberOfLines={1}
          style={[styles.chip, index < marks.length && styles.mark]}
        >
          {text}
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
