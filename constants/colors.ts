export const SCHEME_COLORS = {
  light: {
    background: "#EEE9DE",
    surface: "#F9F6EE",
    text: "#2F2A22",
    textMuted: "#6A5D49",
    separator: "#D5CBB6",
    onAccent: "#FFFFFF",
    success: "#2B7049",
    error: "#B3364C",
  },
  dark: {
    background: "#191510",
    surface: "#28221A",
    text: "#F0E9DB",
    textMuted: "#B7A98E",
    separator: "#483D2D",
    onAccent: "#191510",
    success: "#74C592",
    error: "#EC8497",
  },
};

/** One accent per dictionary. The French one is also the app's. */
export const ACCENT_COLORS = {
  french: { light: "#9E4F33", dark: "#E0946F" },
  latin: { light: "#8A3552", dark: "#E392AE" },
  greek: { light: "#1F6486", dark: "#7DBDDE" },
  law: { light: "#4B4A8F", dark: "#ACAAEA" },
  geography: { light: "#3B6B3F", dark: "#94C58F" },
  ai: { light: "#7A5A12", dark: "#DDB95F" },
};

export type ColorScheme = keyof typeof SCHEME_COLORS;

export type AccentName = keyof typeof ACCENT_COLORS;

export type Colors = (typeof SCHEME_COLORS)[ColorScheme] & {
  accent: string;
  /** Translucent tints. Accent text keeps a contrast of 4.5:1 on `accentSoft` over `surface`. */
  accentSoft: string;
  accentMedium: string;
  successSoft: string;
};

export type ColorName = keyof Colors;

const SOFT_ALPHA = "1C";
const MEDIUM_ALPHA = "59";

export function createColors(scheme: ColorScheme, accentName: AccentName): Colors {
  const accent = ACCENT_COLORS[accentName][scheme];
  return {
    ...SCHEME_COLORS[scheme],
    accent,
    accentSoft: accent + SOFT_ALPHA,
    accentMedium: accent + MEDIUM_ALPHA,
    successSoft: SCHEME_COLORS[scheme].success + SOFT_ALPHA,
  };
}
