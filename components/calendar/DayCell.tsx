import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Tap } from '@/components/kit/Tap';
import { themedStyles } from '@/hooks/useColors';
import { useMoneyStyle } from '@/hooks/useDiary';
import { fittedFigure } from '@/lib/basics/fittedFigure';
import { showMoney } from '@/lib/basics/money';
import { dayOfMonth, type Day } from '@/lib/basics/time';
import { spokenDate } from '@/lib/basics/timeLabels';
import { TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import type { DaySummary } from '@/lib/views/days';

type Props = {
  summary: DaySummary;
  currency: string;
  today: Day;
  isChosen: boolean;
  /** The size of the figure's type, and the room for it. */
  figure: { fontSize: number; ems: number };
  onChoose(day: Day): void;
};

/** A day's total in the chosen currency, and a dot if it has others. */
export function DayCell({ summary, currency, today, isChosen, figure, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const moneyStyle = useMoneyStyle();
  const { day, totals, hasScheduled } = summary;
  const total = totals.find((money) => money.currency === currency);
  const others = totals.filter((money) => money !== total);
  const text = total && fittedFigure(total, moneyStyle, figure.ems);
  // Voice control needs the name to hold what is seen, in the same order.
  const spoken = [
    spokenDate(day),
    text && `${text} ${currency}`,
    ...others.map((money) => showMoney(money, moneyStyle)),
    hasScheduled && 'includes scheduled',
    day === today && 'today',
  ];
  return (
    <Tap
      testID={`cell-${day}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-expanded={isChosen}
      onPress={() => onChoose(day)}
      style={[styles.cell, day === today && styles.today, isChosen && styles.chosen]}
    >
      <Copy
        variant={totals.length > 0 ? 'label' : 'small'}
        tone={isChosen ? 'onPrimary' : day > today ? 'muted' : 'text'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {dayOfMonth(day)}
      </Copy>
      {text && (
        <Copy
          variant="caption"
          tone={isChosen ? 'onPrimary' : 'muted'}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize: figure.fontSize }}
        >
          {text}
        </Copy>
      )}
      {others.length > 0 && (
        <View testID="other-currencies" style={[styles.dot, isChosen && styles.chosenDot]} />
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, minHeight: 50, alignItems: 'center', paddingTop: 8, paddingBottom: 4, borderRadius: 12 },
  today: { backgroundColor: colors.fill },
  chosen: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    top: 8,
    right: 6,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.muted,
  },
  chosenDot: { backgroundColor: colors.onPrimary },
}));
