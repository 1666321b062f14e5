import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { RADIUS, TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { Copy } from './Copy';
import { Tap } from './Tap';

type Props<Option> = {
  label: string;
  options: readonly Option[];
  chosen: Option;
  /** An option's words, where they are not the option itself. */
  titles?: Record<Option & string, string>;
  onChoose(option: Option): void;
};

/** One choice among a few. More than fit in a row wrap to the next. */
export function PillSelector<Option extends string>({
  label,
  options,
  chosen,
  titles,
  onChoose,
}: Props<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={styles.target}
        >
          <View style={[styles.pill, option === chosen && styles.chosen]}>
            <Copy
              variant="label"
              tone={option === chosen ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
              {titles?.[option] ?? option}
            </Copy>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS + 3,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, minWidth: 64, height: TARGET, padding: 3, borderRadius: TARGET },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: colors.primary },
}));
