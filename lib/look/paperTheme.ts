import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, type Scheme } from './colors';

/** Every colour is set, so that none of Paper's lavender or red can show. */
export function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { background, surface, raised, text, muted, outline, divider, fill, primary, onPrimary, scrim } =
    COLORS[scheme];
  const fonts = Object.entries(base.fonts).map(([variant, font]) => [
    variant,
    { ...font, fontFamily: 'System', letterSpacing: 0 },
  ]);
  return {
    ...base,
    fonts: Object.fromEntries(fonts) as MD3Theme['fonts'],
    colors: {
      primary,
      onPrimary,
      primaryContainer: fill,
      onPrimaryContainer: text,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: fill,
      onSecondaryContainer: text,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: fill,
      onTertiaryContainer: text,
      error: text,
      onError: background,
      errorContainer: fill,
      onErrorContainer: text,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: fill,
      onSurfaceVariant: muted,
      surfaceDisabled: fill,
      onSurfaceDisabled: muted,
      outline,
      outlineVariant: divider,
      inverseSurface: primary,
      inverseOnSurface: onPrimary,
      inversePrimary: onPrimary,
      shadow: '#000000',
      scrim,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}
