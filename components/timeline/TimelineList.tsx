import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFadingHeader } from '@/components/kit/useFadingHeader';
import { useTextScale } from '@/hooks/useTextScale';
import { useTimeline } from '@/hooks/useTimeline';
import { HEADER_HEIGHT } from '@/lib/look/metrics';
import type { TimelineLine } from '@/lib/views/timeline';
import { Line } from './Line';
import { heightOf, offsetsOf } from './lineHeights';
import { LinkLine } from './LinkLine';
import { NoRecords } from './NoRecords';
import { COVERED_HEIGHT, useLanding, type Viewport } from './useLanding';

type Props = { headerAction: ReactNode; onEarlierDay(): void };

export function TimelineList({ headerAction, onEarlierDay }: Props): ReactNode {
  const { lines, landed, readOlder, toggleScheduled } = useTimeline();
  const { header, onScroll } = useFadingHeader('Spending', headerAction);
  const textScale = useTextScale();
  const list = useRef<FlatList<TimelineLine>>(null);
  const viewport = useRef<Viewport>({ top: 0, height: 0 });
  const [headHeight, setHeadHeight] = useState(HEADER_HEIGHT);

  const offsets = useMemo(() => offsetsOf(lines, textScale), [lines, textScale]);
  const layoutAt = (index: number): { index: number; offset: number; length: number } => ({
    index,
    offset: headHeight + offsets[index]!,
    length: offsets[index + 1]! - offsets[index]!,
  });
  const glowingId = useLanding(landed, list, viewport, (id) => {
    const index = lines.findIndex((line) => line.key === id);
    return index < 0 ? undefined : layoutAt(index);
  });

  function renderLine({ item: line }: { item: TimelineLine }): ReactElement {
    const height = heightOf(line, textScale);
    if (line.kind === 'earlier') {
      return <LinkLine text="Earlier day…" icon="calendar-plus" height={height} onPress={onEarlierDay} />;
    }
    if (line.kind !== 'fold') return <Line line={line} height={height} isNew={line.key === glowingId} />;
    return (
      <LinkLine
        text={`Scheduled (${line.count})`}
        icon={line.isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={line.isOpen}
        height={height}
        onPress={toggleScheduled}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      testID="timeline"
      data={lines}
      renderItem={renderLine}
      getItemLayout={(_, index) => layoutAt(index)}
      ListHeaderComponent={
        // A browser reports no height while another screen covers this one.
        <View onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height || HEADER_HEIGHT)}>
          {header}
          <NoRecords />
        </View>
      }
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height || viewport.current.height;
      }}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height === 0) return;
        viewport.current.top = event.nativeEvent.contentOffset.y;
        onScroll(event);
      }}
      scrollEventThrottle={16}
      onEndReached={readOlder}
      onEndReachedThreshold={4}
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: COVERED_HEIGHT } });
