import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { DoubleTapShield } from '@/components/kit/DoubleTapShield';
import { KeyboardProvider } from '@/components/kit/Keyboard';
import { themedStyles, useScheme } from '@/hooks/useColors';
import { COLORS, type Scheme } from '@/lib/look/colors';
import { COLUMN_WIDTH } from '@/lib/look/metrics';
import { paperTheme } from '@/lib/look/paperTheme';

function routerTheme(scheme: Scheme): typeof DefaultTheme {
  const { primary, background, surface, text, outline } = COLORS[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary, background, card: surface, text, border: outline, notification: primary },
  };
}

/** The look around every screen: themes, the status bar, and a phone-width column in a wide window. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const themes = useMemo(() => ({ paper: paperTheme(scheme), router: routerTheme(scheme) }), [scheme]);

  useEffect(() => void loadAsync(MaterialCommunityIcons.font), []);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].background), [scheme]);

  return (
    <PaperThemeProvider theme={themes.paper}>
      <ThemeProvider value={themes.router}>
        <KeyboardProvider>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <DoubleTapShield style={styles.window}>
            <View style={styles.column}>{children}</View>
          </DoubleTapShield>
        </KeyboardProvider>
      </ThemeProvider>
    </PaperThemeProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
