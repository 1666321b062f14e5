import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View, type TextInput, type TextInputProps } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { RADIUS } from '@/lib/look/metrics';
import { BareInput } from './BareInput';
import { Copy } from './Copy';
import { FieldError } from './FieldError';

// Android gives no keyboard to a field that takes the focus before its dialog's window has it.
const WINDOW_FOCUS_MS = 150;

type Props = TextInputProps & {
  label: string;
  /** A line under the value, which gives way to the error. */
  note?: string;
  error?: string;
};

/** A label-over-value form row, for a Panel. */
export function TextField({ label, note, error, autoFocus, ...input }: Props): ReactNode {
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const focusesLate = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    const timer = focusesLate ? setTimeout(() => field.current?.focus(), WINDOW_FOCUS_MS) : undefined;
    return () => clearTimeout(timer);
  }, [focusesLate]);

  return (
    <View style={[styles.field, !!error && styles.refused]}>
      <Copy variant="caption" tone="muted" aria-hidden>
        {label}
      </Copy>
      <BareInput
        ref={field}
        aria-label={label}
        autoFocus={autoFocus && !focusesLate}
        style={styles.input}
        {...input}
      />
      <FieldError message={error} style={styles.error} />
      {!error && note && (
        <Copy variant="caption" tone="muted" style={styles.note}>
          {note}
        </Copy>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    paddingHorizontal: 12,
    paddingTop: 8,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS - 1,
  },
  refused: { borderColor: colors.text },
  input: { marginTop: -4, fontWeight: '600' },
  error: { paddingBottom: 8 },
  note: { marginTop: -4, paddingBottom: 8 },
}));
