import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { ROW_STYLES } from './rowStyles';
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
      style={ROW_STYLES.row}
    >
      <Glyph name={icon} tone="muted" />
      <View style={ROW_STYLES.words}>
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
