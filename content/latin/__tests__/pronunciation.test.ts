import { formatPronunciation } from "../pronunciation";

it.each([
  ["rosa", "ro-ssa"],
  ["Caesar", "kaï-ssar"],
  ["civitas", "ki-wi-tass"],
  ["genus", "gué-nouss"],
  ["tempus", "tèmm-pouss"],
  ["patria", "pa-tri-a"],
  ["lingua", "linn-gwa"],
  ["aqua", "a-kwa"],
  ["exemplum", "èk-sèmm-ploumm"],
  ["jubeo", "you-bé-o"],
  ["poena", "poï-na"],
  ["poeta", "po-é-ta"],
  ["persuadeo", "pèr-swa-dé-o"],
  ["philosophia", "fi-lo-sso-fi-a"],
])("spells %s as %s", (headword, expectedPronunciation) => {
  expect(formatPronunciation(headword)).toBe(expectedPronunciation);
});
