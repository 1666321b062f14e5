import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { TARGET } from '@/lib/look/metrics';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';

type Props = TapProps & {
  text: string;
  /** Makes the chip a checkbox. */
  checked?: boolean;
  icon?: GlyphName;
  trailingIcon?: GlyphName;
};

export function Chip({ text, checked, icon, trailingIcon, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const tone = checked ? 'onPrimary' : 'text';
  return (
    <Tap
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={text}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        {icon && <Glyph name={icon} size={16} tone={tone} />}
        <Copy variant="small" tone={tone} numberOfLines={1} style={styles.text}>
          {text}
        </Copy>
        {trailingIcon && <Glyph name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET, paddingVertical: 3, borderRadius: TARGET },
  chip: {
    minHeight: TARGET - 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 13,
    borderRadius: TARGET,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  text: { flexShrink: 1 },
}));
