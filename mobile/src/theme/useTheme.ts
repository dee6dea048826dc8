import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { type Colors, darkPalette, hueTints, lightPalette, type Tint } from "./colors";

export type ThemeMode = "system" | "light" | "dark";

function createTheme(isDark: boolean, colors: Colors) {
  const tints = {
    primary: { solid: colors.primary, muted: colors.primaryMuted },
    success: { solid: colors.success, muted: colors.successMuted },
    warning: { solid: colors.warning, muted: colors.warningMuted },
    danger: { solid: colors.danger, muted: colors.dangerMuted },
    neutral: { solid: colors.textMuted, muted: colors.surfaceAlt },
    ...hueTints[isDark ? "dark" : "light"],
  } satisfies Record<string, Tint>;
  return { isDark, colors, tints };
}

export const themes = {
  light: createTheme(false, lightPalette),
  dark: createTheme(true, darkPalette),
};

type Theme = typeof themes.light;
export type Tone = keyof Theme["tints"];

/** Provide "dark" around controls that lie over video. */
export const AppearanceContext = createContext<ThemeMode>("system");

export function useTheme(): Theme {
  const mode = useContext(AppearanceContext);
  const systemScheme = useColorScheme();
  return (mode === "system" ? systemScheme : mode) === "dark" ? themes.dark : themes.light;
}
