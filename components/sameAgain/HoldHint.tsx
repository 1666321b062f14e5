import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { PillButton } from '@/components/kit/PillButton';
import { useHoldHint } from '@/hooks/useTemplates';
import { GUTTER, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';

/** Teaches the hold, until it has been used or dismissed once. */
export function HoldHint(): ReactNode {
  const { isDue, dismiss } = useHoldHint();
  if (!isDue) return null;
  return (
    <View style={styles.hint}>
      <Glyph name="gesture-tap-hold" size={20} tone="muted" />
      <Copy variant="small" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.text}>
        Hold a tile to log it as it is.
      </Copy>
      <PillButton mode="text" label="Got it" onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: GUTTER, paddingRight: 12 },
  text: { flex: 1 },
});
