import { DarkTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { palette } from '@/theme';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.accent, background: palette.background },
};

/** Each screen draws its own `ScreenTitleBar`. */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
