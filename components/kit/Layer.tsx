import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IsLayerShown } from '@/hooks/useSeenDiary';

type Props = { isShown: boolean; children: ReactNode };

/** Fills its parent. When it is not shown it is out of sight and reach, and keeps its state and its place. */
export function Layer({ isShown, children }: Props): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, !isShown && styles.away]}
    >
      <IsLayerShown value={use(IsLayerShown) && isShown}>{children}</IsLayerShown>
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone may drop the native views under `display: none`, and their scroll position with them.
  away: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
});
