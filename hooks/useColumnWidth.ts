import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/lib/look/metrics';

/** How wide a screen is, known before it is laid out. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}
