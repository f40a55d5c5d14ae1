import { mkdirSync, mkdtempSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createTemporaryDirectory } from "../../dev/node/temporaryDirectory";

const testDirectory = createTemporaryDirectory();

export const FRENCH_WORD_YAML = `- headword: lampe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Objet qui éclaire.
    2: Appareil qui donne de la lumière.
    3: Appareil d'éclairage.
    4: Source de lumière artificielle.
    5: Luminaire mobile.
    6: Dispositif qui convertit une énergie en lumière.
    7: D'abord un récipient à huile.
  childExample: J'allume la lampe.
  example: La lampe éclaire le bureau.
  plainEtymology: Vient du latin.
  etymology: Du latin lampas.
`;

/** Writes `files`, keyed by relative path, in a new directory and returns that directory. */
export function writeTestFiles(files: Record<string, string | Buffer> = {}) {
  const directory = mkdtempSync(path.join(testDirectory, "files-"));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), content);
  }
  return directory;
}

export function writeTestFile(name: string, content: string | Buffer) {
  return path.join(writeTestFiles({ [name]: content }), name);
}
