import type { TextStyle } from "react-native";

export const FONT_FAMILIES = {
  regular: "Literata_400Regular",
  italic: "Literata_400Regular_Italic",
  semibold: "Literata_600SemiBold",
  /** Literata has no IPA, and lacks some mathematical signs. */
  system: "System",
} as const;

export type FontName = keyof typeof FONT_FAMILIES;

const { regular, semibold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  headword: { fontFamily: semibold, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: semibold, fontSize: 26, lineHeight: 34 },
  definition: { fontFamily: regular, fontSize: 20, lineHeight: 29 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 25 },
  chip: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: regular,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The limit for text in fixed bars and grids, which would otherwise crowd out the content. */
export const COMPACT_MAX_TEXT_SCALE = 1.3;

/** The limit for text beside an icon or a control, and for notes around the content. */
export const SECONDARY_MAX_TEXT_SCALE = 1.5;
