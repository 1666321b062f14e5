import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { RADIUS, TARGET } from '@/lib/look/metrics';
import { Copy } from './Copy';
import { RoundButton } from './RoundButton';
import { Tap } from './Tap';

type Props = {
  /** Names the arrows: "Previous month", "Next month". */
  unit: 'day' | 'month';
  text: string;
  onStep(step: -1 | 1): void;
  /** What tapping the text does, and its name. */
  jump: { label: string; onPress(): void };
};

/** The pill that steps through days or months. */
export function StepBar({ unit, text, onStep, jump }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <RoundButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Tap aria-label={`${text}, ${jump.label}`} onPress={jump.onPress} style={styles.middle}>
        <Copy variant="strong" aria-live="polite" numberOfLines={1}>
          {text}
        </Copy>
      </Tap>
      <RoundButton icon="chevron-right" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  middle: { flex: 1, minHeight: TARGET + 2, alignItems: 'center', justifyContent: 'center' },
}));
