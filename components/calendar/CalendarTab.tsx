import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Screen } from '@/components/kit/Screen';
import { useFadingHeader } from '@/components/kit/useFadingHeader';
import { MonthControls } from '@/components/month/MonthControls';
import { ADD_CLEARANCE, FloatingAdd } from '@/components/sameAgain/FloatingAdd';
import { Line } from '@/components/timeline/Line';
import { heightOf } from '@/components/timeline/lineHeights';
import { useMonth } from '@/hooks/useMonth';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTextScale } from '@/hooks/useTextScale';
import { dayOf, monthOf, type Day } from '@/lib/basics/time';
import { GAP, GUTTER } from '@/lib/look/metrics';
import { dayLines, type DayLine, type RecordLine } from '@/lib/views/timeline';
import { MonthGrid } from './MonthGrid';
import { useDayInView } from './useDayInView';

/** A month's grid, over the records of the chosen day. */
export function CalendarTab(): ReactNode {
  const { diary, now, spending } = useMonth();
  const { header, onScroll } = useFadingHeader('Calendar');
  const { list, minHeight, onListLayout, onGridLayout, reveal } = useDayInView<DayLine | RecordLine>();
  const textScale = useTextScale();
  const [tappedDay, setTappedDay] = useState<Day>();

  const day = [tappedDay, dayOf(now)].find((candidate) => candidate && monthOf(candidate) === spending.month);
  const lines = useMemo(() => (day ? dayLines(diary, day, now) : []), [diary, day, now]);
  const hasRecords = lines.some((line) => line.kind === 'record');
  const choose = useStableCallback((chosen: Day) => {
    setTappedDay(chosen);
    reveal();
  });

  return (
    <Screen isTab floating={<FloatingAdd />}>
      <FlatList
        ref={list}
        testID="calendar"
        data={lines}
        renderItem={({ item }) => <Line line={item} height={heightOf(item, textScale)} />}
        ListHeaderComponent={
          <View onLayout={onGridLayout} style={styles.top}>
            {header}
            <View style={styles.controls}>
              <MonthControls spending={spending} />
            </View>
            <MonthGrid diary={diary} now={now} spending={spending} chosenDay={day} onChoose={choose} />
          </View>
        }
        ListFooterComponent={
          hasRecords ? undefined : (
            <Copy variant="small" tone="muted" style={styles.hint}>
              {day ? 'No records on this day' : 'Tap a day to see its records or add one.'}
            </Copy>
          )
        }
        onLayout={onListLayout}
        onScroll={onScroll}
        scrollEventThrottle={16}
        initialNumToRender={5}
        windowSize={3}
        contentContainerStyle={{ minHeight, paddingBottom: ADD_CLEARANCE }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: 4 },
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: GAP },
  hint: { textAlign: 'center', padding: GUTTER },
});
