import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors, fontFamilies, radii, typeScale } from './tokens';

const regular = {
  fontFamily: fontFamilies.regular,
  fontWeight: 'normal',
  letterSpacing: 0,
} as const;
const semibold = { ...regular, fontFamily: fontFamilies.semibold };

// Paper's Babel plugin has no mapping for `MD3DarkTheme`, whose import would bundle every component.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  mode: 'adaptive',
  roundness: radii.control,
  fonts: {
    ...configureFonts({ config: regular }),
    labelLarge: { ...semibold, ...typeScale.body },
    titleSmall: { ...semibold, ...typeScale.body },
    headlineSmall: { ...semibold, ...typeScale.title },
  },
  colors: {
    primary: colors.level,
    onPrimary: colors.background,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.foreground,
    secondary: colors.secondary,
    onSecondary: colors.background,
    secondaryContainer: colors.raised,
    onSecondaryContainer: colors.foreground,
    tertiary: colors.level,
    onTertiary: colors.background,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.foreground,
    error: colors.destructive,
    onError: colors.background,
    errorContainer: colors.surface,
    onErrorContainer: colors.destructive,
    background: colors.background,
    onBackground: colors.foreground,
    surface: colors.surface,
    onSurface: colors.foreground,
    surfaceVariant: colors.surface,
    onSurfaceVariant: colors.secondary,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.secondary,
    outline: colors.outline,
    outlineVariant: colors.border,
    inverseSurface: colors.foreground,
    inverseOnSurface: colors.background,
    inversePrimary: colors.primary,
    shadow: colors.black,
    scrim: colors.black,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

/** The calendar dims its month label below 4.5:1 contrast, and sets days in the smallest type. */
export const calendarTheme: MD3Theme = {
  ...paperTheme,
  colors: { ...paperTheme.colors, onSurfaceVariant: colors.foreground },
  fonts: { ...paperTheme.fonts, bodySmall: { ...regular, ...typeScale.body } },
};

/** The time picker doubles `roundness`, and draws its fields and its dial in `surfaceVariant`. */
export const timePickerTheme: MD3Theme = {
  ...paperTheme,
  roundness: radii.control / 2,
  colors: { ...paperTheme.colors, surfaceVariant: colors.border },
};
