import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GlyphName } from '@/components/kit/Glyph';
import { RoundButton } from '@/components/kit/RoundButton';
import { themedStyles } from '@/hooks/useColors';
import type { Adjustment } from '@/lib/diary/placements';
import { GAP, GUTTER, RADIUS } from '@/lib/look/metrics';

const GROWTH = 1.25;
const DEGREES = 15;
const STRIDE = 0.04;

type Tool = { label: string; icon: GlyphName; adjustment: Adjustment };

const SHAPING: Tool[] = [
  { label: 'Smaller', icon: 'minus', adjustment: { grow: 1 / GROWTH } },
  { label: 'Bigger', icon: 'plus', adjustment: { grow: GROWTH } },
  { label: 'Turn left', icon: 'rotate-left', adjustment: { turn: -DEGREES } },
  { label: 'Turn right', icon: 'rotate-right', adjustment: { turn: DEGREES } },
];
const MOVING: Tool[] = [
  { label: 'Move left', icon: 'arrow-left', adjustment: { right: -STRIDE } },
  { label: 'Move up', icon: 'arrow-up', adjustment: { down: -STRIDE } },
  { label: 'Move down', icon: 'arrow-down', adjustment: { down: STRIDE } },
  { label: 'Move right', icon: 'arrow-right', adjustment: { right: STRIDE } },
];

type Props = { disabled: boolean; onAdjust(adjustment: Adjustment): void; onRemove(): void };

/** A button for all that fingers can do to the chosen sticker, and one that takes it off. */
export function StickerTools({ disabled, onAdjust, onRemove }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tools}>
      <View style={styles.pad}>
        {[SHAPING, MOVING].map((tools, index) => (
          <View key={index} style={styles.row}>
            {tools.map(({ adjustment, ...button }) => (
              <RoundButton
                key={button.label}
                size={40}
                disabled={disabled}
                onPress={() => onAdjust(adjustment)}
                style={styles.tool}
                {...button}
              />
            ))}
          </View>
        ))}
      </View>
      <RoundButton
        look="outlined"
        icon="trash-can-outline"
        label="Remove sticker"
        disabled={disabled}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
  pad: {
    flex: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  tool: { flex: 1 },
}));
