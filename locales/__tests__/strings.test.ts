import { applyFrenchTypography } from "../../content/typography";
import { createI18n, selectLanguage } from "../createI18n";
import { en } from "../en";
import { fr } from "../fr";

type Strings = { [key: string]: string | Strings };

function listStrings(strings: Strings, prefix = ""): { key: string; text: string }[] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === "string"
      ? { key: prefix + name, text: value }
      : listStrings(value, `${prefix}${name}.`)
  );
}

function mapPlaceholders(strings: Strings) {
  return Object.fromEntries(
    listStrings(strings).map(({ key, text }) => [key, text.match(/{{.*?}}/g)?.sort() ?? []])
  );
}

it("has the same keys and placeholders in both languages", () => {
  expect(mapPlaceholders(en)).toEqual(mapPlaceholders(fr));
});

it("has a plural for each singular, and a singular for each plural", () => {
  const listKeys = (suffix: string) =>
    listStrings(fr).flatMap(({ key }) => (key.endsWith(suffix) ? key.replace(suffix, "") : []));

  expect(listKeys("_one")).toEqual(listKeys("_other"));
});

it("uses curly apostrophes, guillemets and no-break spaces in French", () => {
  const faultyStrings = listStrings(fr).filter(({ text }) => {
    // A placeholder's format options are code, and a separator starts and ends with a space.
    const sentence = `x${text.replace(/{{.*?}}/g, "x")}x`;
    return applyFrenchTypography(sentence) !== sentence || /\S[:;!?]|[“”]/.test(sentence);
  });

  expect(faultyStrings).toEqual([]);
});

it("uses neither straight quotes nor French punctuation in English", () => {
  expect(listStrings(en).filter(({ text }) => /['"«»]|\s[:;!?]/.test(text))).toEqual([]);
});

it("formats a French size with a decimal comma", () => {
  expect(createI18n("fr").t("common.megabytes", { value: 18.4 })).toBe("18,4\u00A0Mo");
});

it.each([
  { deviceLanguages: ["de", "fr", "en"], expected: "fr" },
  { deviceLanguages: ["en", "fr"], expected: "en" },
  { deviceLanguages: ["de"], expected: "en" },
])(
  "selects $expected for the device languages $deviceLanguages",
  ({ deviceLanguages, expected }) => {
    expect(selectLanguage(deviceLanguages)).toBe(expected);
  }
);
