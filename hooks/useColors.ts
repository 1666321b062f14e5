import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from '@/lib/look/colors';

const readScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One listener serves every component; useColorScheme would resubscribe each of them at each render.
let scheme = readScheme();
const listeners = new Set<() => void>();
Appearance.addChangeListener(() => {
  scheme = readScheme();
  listeners.forEach((listener) => listener());
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useScheme(): Scheme {
  return useSyncExternalStore(subscribe, () => scheme);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** Makes a hook that gives a style sheet in the system's scheme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  define: (colors: Colors) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  return function useStyles(): Sheet {
    const current = useScheme();
    return (sheets[current] ??= StyleSheet.create(define(COLORS[current])));
  };
}
