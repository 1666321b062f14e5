import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '@/lib/look/metrics';
import { AddButton } from './AddButton';

/** The room at the end of a list that lets its last row scroll clear of the button. */
export const ADD_CLEARANCE = 88;

/** The "+" by itself, on the spot that it has in the Timeline's dock. */
export function FloatingAdd(): ReactNode {
  return <AddButton style={styles.corner} />;
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-end', marginRight: GUTTER, marginBottom: 10 },
});
