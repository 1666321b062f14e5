import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Panel } from '@/components/kit/Panel';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useFirstWeekday } from '@/hooks/useMonth';
import type { SeenDiary } from '@/hooks/useSeenDiary';
import { useTextScale } from '@/hooks/useTextScale';
import { dayOf, type Day } from '@/lib/basics/time';
import { GUTTER, TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { calendarOf } from '@/lib/views/calendar';
import type { MonthSpending } from '@/lib/views/month';
import { DayCell } from './DayCell';
import { MonthTotal } from './MonthTotal';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const PADDING = 3;
/** The card's outline and padding, on both sides. */
const FRAME = 2 * (1 + PADDING);

type Props = SeenDiary & { spending: MonthSpending; chosenDay: Day | undefined; onChoose(day: Day): void };

export const MonthGrid = memo(function MonthGrid({
  diary,
  now,
  spending,
  chosenDay,
  onChoose,
}: Props): ReactNode {
  const firstWeekday = useFirstWeekday();
  // On a narrow phone the card gives up its margins, so that a day stays wide enough for a thumb.
  const cellWidth = Math.max(TARGET, (useColumnWidth() - 2 * GUTTER - FRAME) / 7);
  const fontSize = cellWidth < 48 ? 10 : 11;
  const ems = (cellWidth - 2) / (fontSize * Math.min(useTextScale(), TIGHT_TEXT_SCALE));
  return (
    <Panel style={[styles.card, { width: 7 * cellWidth + FRAME }]}>
      <MonthTotal spending={spending} />
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {WEEKDAYS.map((_, place) => (
            <Copy
              key={place}
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={[styles.place, styles.weekday]}
            >
              {WEEKDAYS[(firstWeekday + place) % 7]}
            </Copy>
          ))}
        </View>
        {calendarOf(diary, spending.month, now, firstWeekday).map((week, row) => (
          <View key={row} testID="week" style={styles.week}>
            {week.map((summary, place) =>
              summary ? (
                <DayCell
                  key={place}
                  summary={summary}
                  currency={spending.currency}
                  today={dayOf(now)}
                  isChosen={summary.day === chosenDay}
                  figure={{ fontSize, ems }}
                  onChoose={onChoose}
                />
              ) : (
                <View key={place} style={styles.place} />
              ),
            )}
          </View>
        ))}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'center' },
  grid: { padding: PADDING, paddingBottom: 8 },
  week: { flexDirection: 'row' },
  place: { flex: 1 },
  weekday: { textAlign: 'center', paddingVertical: 6 },
});
