import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { TARGET } from '@/lib/look/metrics';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';

const TONES = { bare: 'text', outlined: 'text', filled: 'onPrimary', overPhoto: 'onPhoto' } as const;

type Props = TapProps & {
  icon: GlyphName;
  label: string;
  look?: keyof typeof TONES;
  /** Of the visible disc. The target is never under 44. */
  size?: number;
};

export function RoundButton({ icon, label, look = 'bare', size = TARGET, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} style={[styles.centred, styles.target, style]} {...rest}>
      <View style={[styles.centred, styles[look], { width: size, height: size }]}>
        <Glyph name={icon} size={Math.round(Math.min(size * 0.55, 28))} tone={TONES[look]} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
  target: { minWidth: TARGET, minHeight: TARGET },
  bare: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.primary },
  overPhoto: { backgroundColor: colors.overPhoto },
}));
