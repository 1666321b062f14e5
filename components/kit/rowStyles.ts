import { StyleSheet } from 'react-native';
import { GAP } from '@/lib/look/metrics';

/** Of a Panel's tappable rows. */
export const ROW_STYLES = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
