import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { useColors } from '@/hooks/useColors';
import { TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { Glyph, type GlyphName } from './Glyph';

type Props = {
  label: string;
  onPress(): void;
  mode?: 'contained' | 'outlined' | 'text';
  icon?: GlyphName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function PillButton({ label, onPress, mode = 'outlined', icon, disabled, style }: Props): ReactNode {
  const colors = useColors();
  return (
    <Button
      mode={mode}
      onPress={() => onPress()}
      disabled={disabled}
      buttonColor={mode === 'outlined' ? colors.surface : undefined}
      icon={
        icon && (() => <Glyph name={icon} size={18} tone={mode === 'contained' ? 'onPrimary' : 'primary'} />)
      }
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TARGET },
  content: { minHeight: TARGET },
  label: { fontSize: 15, fontWeight: '600' },
});
