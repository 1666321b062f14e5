import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { useColors } from '@/hooks/useColors';
import { useLoaded } from '@/hooks/useLoaded';
import { TIGHT_TEXT_SCALE } from '@/lib/look/metrics';

const SIZE = 204;
/** A total's length times its font size, at which it just fits the hole. */
const HOLE_CAPACITY = 225;

const loadRing = () => import('./Ring');

type Props = { total: string; arcs: readonly { share: number; color: string }[] };

/** The ring around the month's total. The rows under it say in words what it shows. */
export function Donut({ total, arcs }: Props): ReactNode {
  const drawing = useLoaded(loadRing);
  const blank = [{ share: 1, color: useColors().outline }];
  return (
    <View accessible testID="month-total" style={styles.donut}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {drawing && <drawing.Ring size={SIZE} arcs={arcs.length > 0 ? arcs : blank} />}
      </View>
      <Copy variant="small" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        Total
      </Copy>
      <Copy
        variant="display"
        maxFontSizeMultiplier={1}
        style={{ fontSize: Math.min(26, HOLE_CAPACITY / total.length) }}
      >
        {total}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
