import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { Colors } from '@/lib/look/colors';
import { MAX_TEXT_SCALE } from '@/lib/look/metrics';

type Props = TextProps & { variant?: keyof typeof styles; tone?: keyof Colors };

/** All of the app's text. Figures are tabular, so that amounts line up. */
export function Copy({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactNode {
  const color = useColors()[tone];
  // A native Text does not read aria-live, as a View does.
  const live = Platform.OS === 'android' &&
    rest['aria-live'] && { accessibilityLiveRegion: 'polite' as const };
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles[variant], { color }, style]}
      {...live}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums'] },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600', fontVariant: ['tabular-nums'] },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 14, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
});
