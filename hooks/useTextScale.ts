import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@/lib/look/metrics';

/** How much larger than usual the app's text is drawn. */
export function useTextScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TEXT_SCALE);
}
