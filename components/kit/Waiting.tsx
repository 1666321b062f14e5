import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/hooks/useColors';

export function Waiting(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={useColors().muted} style={styles.waiting} />
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
