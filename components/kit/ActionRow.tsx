import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/lib/look/metrics';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';

type Props = {
  icon: GlyphName;
  label: string;
  detail?: string;
  /** For a row that acts in place, and so has no arrow. */
  staysHere?: boolean;
  disabled?: boolean;
  onPress(): void;
};

/** A tappable row, for a Panel. */
export function ActionRow({ icon, label, detail, staysHere, disabled, onPress }: Props): ReactNode {
  return (
    <Tap
      aria-label={detail ? `${label}, ${detail}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Glyph name={icon} tone="muted" />
      <View style={styles.words}>
        <Copy variant="strong">{label}</Copy>
        {detail && (
          <Copy variant="small" tone="muted">
            {detail}
          </Copy>
        )}
      </View>
      {!staysHere && <Glyph name="chevron-right" tone="muted" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
