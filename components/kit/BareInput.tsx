import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { MAX_TEXT_SCALE, TARGET } from '@/lib/look/metrics';

type Props = TextInputProps & { ref?: Ref<TextInput> };

/** A text input without a frame, for a card to hold. */
export function BareInput({ style, ...rest }: Props): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={colors.muted}
      cursorColor={colors.text}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.input, { color: colors.text }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TARGET, minWidth: 0, padding: 0, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
});
