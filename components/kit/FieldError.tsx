import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSpoken } from '@/hooks/useSpoken';
import { Copy } from './Copy';
import { Glyph } from './Glyph';

type Props = { message: string | undefined; style?: StyleProp<ViewStyle> };

/** An error in bold ink, never red, and announced. Nothing is drawn without a message. */
export function FieldError({ message, style }: Props): ReactNode {
  useSpoken(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={[styles.error, style]}>
      <Glyph name="information" size={18} />
      <Copy variant="label" style={styles.message}>
        {message}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1, fontWeight: '700' },
});
