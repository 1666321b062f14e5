import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { Copy } from './Copy';
import { FieldError } from './FieldError';

export type Work = { progress?: string; error?: string };

type Props = Work & { style?: StyleProp<ViewStyle> };

/** One line that says what is under way, or why it failed. Nothing is drawn otherwise. */
export function WorkStatus({ progress, error, style }: Props): ReactNode {
  const colors = useColors();
  if (!progress) return <FieldError message={error} style={style} />;
  return (
    <View style={[styles.line, style]}>
      <ActivityIndicator aria-hidden color={colors.muted} />
      <Copy role="status" aria-live="polite" variant="small" tone="muted">
        {progress}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
