import { applyFrenchTypography } from "../typography";

it.each([
  [" l'eau \n claire\tet  pure ", "l’eau claire et pure"],
  ['dit "oui"...', "dit «\u00A0oui\u00A0»…"],
  ["« oui » ; non !", "«\u00A0oui\u00A0»\u00A0; non\u00A0!"],
  ["1 200 000 en 2020", "1\u00A0200\u00A0000 en 2020"],
])("sets %j as %j", (text, expectedText) => {
  expect(applyFrenchTypography(text)).toBe(expectedText);
});
