import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '@/lib/look/metrics';
import { BackHeader } from './Header';
import { Screen } from './Screen';
import { useFadingHeader } from './useFadingHeader';

type Props = {
  title: string;
  isTab?: boolean;
  footer?: ReactNode;
  floating?: ReactNode;
  children: ReactNode;
};

/** A screen of cards, one under another. A tab's title fades on scroll; any other stays, with Back. */
export function ScrollScreen({ title, children, ...frame }: Props): ReactNode {
  const { header, onScroll } = useFadingHeader(title);
  return (
    <Screen header={!frame.isTab && <BackHeader title={title} />} {...frame}>
      <ScrollView onScroll={onScroll} scrollEventThrottle={16} keyboardShouldPersistTaps="handled">
        {frame.isTab && header}
        <View style={styles.cards}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

// The last card can be scrolled clear of a floating button or a notice.
const styles = StyleSheet.create({ cards: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 88 } });
