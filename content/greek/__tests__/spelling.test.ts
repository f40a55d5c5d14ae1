import { formatPronunciation } from "../pronunciation";
import { transliterateText } from "../transliteration";

it.each([
  ["ἄνθρωπος", "ann-trô-poss"],
  ["ἄγγελος", "ann-gué-loss"],
  ["βασιλεύς", "ba-ssi-leuss"],
  ["ἡμέρα", "hè-mé-ra"],
  ["ζῷον", "dzô-onn"],
  ["οἶδα", "oï-da"],
  ["ἀΐδιος", "a-i-di-oss"],
  ["τὰ ἐφ’ ἡμῖν", "ta é-fè-minn"],
])("pronounces %s as %s", (text, expectedPronunciation) => {
  expect(formatPronunciation(text)).toBe(expectedPronunciation);
});

it.each([
  ["ψυχή", "psychē"],
  ["εὑρίσκω", "heuriskō"],
  ["ῥόδον", "rhodon"],
  ["σφίγξ", "sphinx"],
  ["Ὅμηρος", "Homēros"],
])("transliterates %s as %s", (text, expectedSpelling) => {
  expect(transliterateText(text)).toBe(expectedSpelling);
});
