import { FRENCH_WORD_YAML, writeTestFile, writeTestFiles } from "../../__tests__/testFiles";
import { validateFiles } from "../validateFiles";

const FILE_NAME = "french/words/a.yaml";

function validateText(text: string | Buffer) {
  return validateFiles([], writeTestFiles({ [FILE_NAME]: text }));
}

function createWords(count: number, level5Text = "Luminaire mobile.") {
  return Array.from({ length: count }, (_, index) =>
    FRENCH_WORD_YAML.replace("lampe", `mot${index}`).replace("Luminaire mobile.", level5Text)
  ).join("");
}

it.each([
  ["a missing level", /^ {4}3:.*\n/m, "", "6: levels.3: Invalid input"],
  ["a repeated level", "3:", "2:", "8: duplicated mapping key"],
  [
    "an unknown level",
    "  childE",
    "    8: Texte.\n  childE",
    '13: levels.8: Unrecognized key: "8"',
  ],
  ["a blank text", "Luminaire mobile.", '" "', "10: levels.5: Too small"],
  [
    "a repeated text",
    "Luminaire mobile",
    "Objet qui éclaire",
    "10: levels.5: repeats the text of levels.1",
  ],
  [
    "21 words at level 1",
    "Objet qui ",
    "mot ".repeat(20),
    "6: levels.1: a level 1 text has at most 20 words, received 21",
  ],
  [
    "the headword at level 4",
    "Source",
    "Lampe",
    '9: levels.4: a level 4 definition must not use its headword "lampe"',
  ],
  ["the plural of the headword", "Source", "Des lampes", "9: levels.4: a level 4 definition"],
  ["a missing field", /^ {2}example.*\n/m, "", "1: example: Invalid input"],
  ["an unknown field", "  minLevel", "  synonym: [a]\n  minLevel", "4: synonym: Unrecognized key"],
  ["a minLevel out of range", "minLevel: 1", "minLevel: 8", "4: minLevel: Invalid"],
  ["an unknown part of speech", "noun", "nom", "2: partOfSpeech: expected one of noun"],
  ["a noun without gender", /^ {2}gender.*\n/m, "", "1: gender: required when partOfSpeech"],
  ["a # in the headword", "lampe", "lampe#2", "1: headword: expected a letter or a digit"],
  ["a headword of 101 characters", "lampe", "a".repeat(101), "1: headword: Too big"],
  ["an unquoted colon", "Luminaire mobile", "Luminaire : mobile", "10: bad indentation"],
  ["an unknown alias", "Du latin lampas.", "*lampas", '16: unidentified alias "lampas"'],
  ["a second document", /$/, "---\n- a\n", "1: expected a single document"],
])("rejects %s with its file, line and field", (_, pattern, replacement, expectedIssue) => {
  expect(() => validateText(FRENCH_WORD_YAML.replace(pattern, replacement))).toThrow(
    `${FILE_NAME}:${expectedIssue}`
  );
});

it.each([
  ["20 words at level 1", "Objet qui ", "a b c d e f g h i j k l m n o p q r s "],
  ["the headword at level 5", "Luminaire", "Lampe"],
  ["the headword between guillemets", "Source", "Le mot « lampe » nomme une source"],
  ["a longer word that starts like the headword", "Source", "Lamperon"],
])("accepts %s", (_, pattern, replacement) => {
  expect(validateText(FRENCH_WORD_YAML.replace(pattern, replacement))).toBe(1);
});

it("rejects an empty file", () => {
  expect(() => validateText("")).toThrow("a.yaml:1: Invalid input: expected array");
});

it("rejects a file that is not UTF-8", () => {
  expect(() => validateText(Buffer.from(FRENCH_WORD_YAML, "latin1"))).toThrow(
    "a.yaml: cannot be read as UTF-8 text"
  );
});

it("allows 100 records in a file", () => {
  expect(validateText(createWords(100))).toBe(1);
  expect(() => validateText(createWords(101))).toThrow("a.yaml:1: Too big");
});

describe("a recurring phrase", () => {
  const phrase = "un deux trois quatre cinq six sept huit";

  it("is rejected at eight words in nine definitions", () => {
    expect(() => validateText(createWords(9, phrase))).toThrow(
      `a.yaml:26: levels.5: "${phrase}" recurs in 9 definitions`
    );
  });

  it("is accepted in eight definitions", () => {
    expect(validateText(createWords(8, phrase))).toBe(1);
  });

  it("is accepted at seven words", () => {
    expect(validateText(createWords(9, phrase.replace("un ", "")))).toBe(1);
  });
});

describe("a draft outside the data directory", () => {
  const dataDirectory = writeTestFiles({
    [FILE_NAME]: FRENCH_WORD_YAML,
    "french/words/malformed.yaml": "- [",
  });

  function validateDraft(name: string) {
    return validateFiles([writeTestFile(name, FRENCH_WORD_YAML)], dataDirectory);
  }

  it("is checked for duplicates against its collection", () => {
    expect(() => validateDraft("french/words/b.yaml")).toThrow(
      /^\S*b\.yaml:1: headword: duplicate: french:lampe is defined 2 times$/
    );
  });

  it("replaces the file of the same name", () => {
    expect(validateDraft(FILE_NAME)).toBe(1);
  });

  it("must be in the directory of a collection", () => {
    expect(() => validateDraft("french/b.yaml")).toThrow("these directories: french/words");
  });
});
