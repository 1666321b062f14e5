import { useState, type ReactNode } from 'react';
import { useColors, useScheme } from '@/hooks/useColors';
import { isDay } from '@/lib/basics/time';
import { TARGET } from '@/lib/look/metrics';
import type { ClockFieldProps } from './clockField';

/** The browser's date or time input. */
export function ClockInput({ mode, label, value, onChange }: ClockFieldProps): ReactNode {
  const colors = useColors();
  // A year is typed digit by digit, and "0002" is not to be taken for one.
  const [halfTyped, setHalfTyped] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={halfTyped ?? value}
      onBlur={() => setHalfTyped(undefined)}
      onChange={({ target }) => {
        const isWhole = mode === 'date' ? isDay(target.value) : target.value !== '';
        setHalfTyped(isWhole ? undefined : target.value);
        if (isWhole) onChange(target.value);
      }}
      style={{
        minHeight: TARGET,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: '600 16px -apple-system, "Segoe UI", Roboto, system-ui',
        color: colors.text,
        background: colors.fill,
        colorScheme: useScheme(),
      }}
    />
  );
}
