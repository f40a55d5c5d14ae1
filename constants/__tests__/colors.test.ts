import { DICT_IDS } from "../../domain/dictionary";
import { type ColorName, createColors } from "../colors";

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS: ColorName[] = ["text", "textMuted", "accent", "success", "error"];

/** Each fill that text is drawn on. `tint` is a translucent layer above `base`. */
const FILLS: { base: ColorName; tint?: ColorName; textColors: ColorName[] }[] = [
  { base: "background", textColors: TEXT_COLORS },
  { base: "surface", textColors: TEXT_COLORS },
  { base: "accent", textColors: ["onAccent"] },
  { base: "error", textColors: ["onAccent"] },
  { base: "text", textColors: ["onAccent"] },
  { base: "surface", tint: "accentSoft", textColors: ["text", "textMuted", "accent"] },
  { base: "surface", tint: "accentMedium", textColors: ["text"] },
  { base: "background", tint: "successSoft", textColors: ["text"] },
];

/** Returns the channel of `#RRGGBBAA` at `index`, from 0 to 1. */
function parseChannel(color: string, index: number) {
  return parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** The WCAG 2 relative luminance of `tint` composited over `base`. */
function calculateLuminance(base: string, tint = "#00000000") {
  const alpha = parseChannel(tint, 3);
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = parseChannel(base, index) * (1 - alpha) + parseChannel(tint, index) * alpha;
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(text: string, base: string, tint?: string) {
  const luminances = [calculateLuminance(text), calculateLuminance(base, tint)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("measures the reference contrasts of WCAG", () => {
  expect(calculateContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(calculateContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(["light", "dark"] as const)("%s scheme", (scheme) => {
  it.each(DICT_IDS)("keeps 4.5:1 for every text colour with the %s accent", (dictId) => {
    const colors = createColors(scheme, dictId);

    const pairs = FILLS.flatMap(({ base, tint, textColors }) =>
      textColors.map((text) => ({
        text,
        base,
        tint,
        contrast: calculateContrast(colors[text], colors[base], tint && colors[tint]),
      }))
    );

    expect(pairs.filter(({ contrast }) => !(contrast >= MIN_TEXT_CONTRAST))).toEqual([]);
  });
});
