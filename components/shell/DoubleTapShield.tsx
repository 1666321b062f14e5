import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotice } from '@/hooks/useNotice';

const DOUBLE_TAP_MS = 350;

/** Undo appears where Save just was, so the second half of a double tap is caught here. */
export function DoubleTapShield(): ReactNode {
  const undo = useNotice()?.undo;
  const [uncovered, setUncovered] = useState(undo);

  useEffect(() => {
    const timer = setTimeout(() => setUncovered(undo), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [undo]);

  return undo && undo !== uncovered && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
