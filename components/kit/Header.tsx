import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/hooks/navigation';
import { HEADER_HEIGHT, TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { Copy } from './Copy';
import { RoundButton } from './RoundButton';

type Props = { title: string; leading?: ReactNode; trailing?: ReactNode };

/** A centred bold title between two optional controls. */
export function Header({ title, leading, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <Copy
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Copy>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

/** The header of a screen that lies over the tabs. */
export function BackHeader(props: Omit<Props, 'leading'>): ReactNode {
  return <Header leading={<RoundButton icon="arrow-left" label="Back" onPress={goBack} />} {...props} />;
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  side: { flex: 1, minWidth: TARGET, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, paddingHorizontal: 4 },
});
