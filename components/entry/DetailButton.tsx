import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { themedStyles } from '@/hooks/useColors';
import { TARGET } from '@/lib/look/metrics';

/** Below this width, counted in text of the usual size, the name needs the label's room. */
const ROOM_FOR_LABELS = 350;

type Props = { icon: GlyphName; label: string; onPress(): void };

/** A button at the end of the name's row. */
export function DetailButton({ icon, label, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.button}>
      <Glyph name={icon} size={18} />
      {width / fontScale >= ROOM_FOR_LABELS && <Copy variant="small">{label}</Copy>}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minWidth: TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
}));
