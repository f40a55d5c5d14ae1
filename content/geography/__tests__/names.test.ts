import { listShortNames } from "../aliases";
import { formatGenitive, hasCommonStem, removeArticle } from "../countryNames";

it.each([
  ["le Portugal", "Portugal", "du Portugal"],
  ["la France", "France", "de la France"],
  ["l’Inde", "Inde", "de l’Inde"],
  ["les Fidji", "Fidji", "des Fidji"],
  ["Oman", "Oman", "d’Oman"],
  ["Haïti", "Haïti", "d’Haïti"],
  ["Hong Kong", "Hong Kong", "de Hong Kong"],
  ["La Réunion", "La Réunion", "de La Réunion"],
])("derives the headword and the genitive of %s", (name, expectedHeadword, expectedGenitive) => {
  expect([removeArticle(name), formatGenitive(name)]).toEqual([expectedHeadword, expectedGenitive]);
});

it.each([
  ["lac d’Annecy", ["Annecy"]],
  ["mer de Chine méridionale", ["Chine méridionale"]],
  ["Îles Féroé", ["Féroé"]],
  ["Île de Man", ["Man"]],
  ["Le Caire", ["Caire"]],
  ["New York", []],
  ["delta", []],
])("lists the short names of %s", (headword, expectedNames) => {
  expect(listShortNames(headword)).toEqual(expectedNames);
});

it.each([
  ["Tunisie", "Tunis", true],
  ["Guinée-Bissau", "Bissau", true],
  ["Maroc", "Rabat", false],
])("compares the stems of %s and %s", (left, right, expected) => {
  expect(hasCommonStem(left, right)).toBe(expected);
});
