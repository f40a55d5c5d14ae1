import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { readImportedSenses } from "../sources/readImportedSenses";

const FACT_SHEET_FILE = "service-public/data/particuliers/F1.json";

let directory: string;

function writeFile(relativePath: string, text: string) {
  const file = path.join(directory, relativePath);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, text);
}

function writeFactSheet(definitions: [title: string, text: string][], file = FACT_SHEET_FILE) {
  const children = definitions.map(([title, text]) => ({
    name: "Definition",
    children: [
      { name: "Titre", children: [{ text: title }] },
      { name: "Texte", children: [{ name: "Paragraphe", children: [{ text }] }] },
    ],
  }));
  writeFile(file, JSON.stringify({ children: [{ name: "Publication", children }] }, null, 2));
}

function writeFranceTerme(domains: string[]) {
  writeFile(
    "franceterme/FranceTerme.xml",
    `<CRITER><Article>
      <Domaine>${domains.map((domain) => `<Dom><![CDATA[${domain}]]></Dom>`).join("")}</Domaine>
      <Definition>Personne qui veille sur les fichiers.</Definition>
      <Terme statut="privilegie" Terme="délégué, -e aux fichiers"/>
    </Article></CRITER>`
  );
}

function writeWiktionnaire(senses: { d: string; r?: string[] }[]) {
  const word = { m: "grosse", l: [{ n: "noun", nat: "nom féminin", s: senses }] };
  writeFile("wiktionnaire-core/data/dico/t-000.json", JSON.stringify({ e: [word] }));
}

function readSenses() {
  return readImportedSenses({
    dataset: "full",
    dataDirectory: directory,
    sourcesDirectory: directory,
    reportProgress: jest.fn(),
  });
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "law-sources-"));
  writeFactSheet([]);
  writeFactSheet([], "service-public/data/professionnels/F2.json");
  writeFranceTerme(["Sports"]);
  writeWiktionnaire([]);
});

afterEach(() => rmSync(directory, { recursive: true }));

describe("service-public", () => {
  it("reads a definition that several fact sheets repeat once", () => {
    writeFactSheet([["Avenant", "Ajout à un contrat"]]);
    writeFactSheet(
      [["Avenant", "Ajout à un contrat"]],
      "service-public/data/professionnels/F2.json"
    );

    expect(readSenses()).toMatchObject([{ headword: "avenant", text: "Ajout à un contrat." }]);
  });

  it("turns the parentheses of a title into an acronym and a label", () => {
    writeFactSheet([["Juge unique (JU) (procédure civile)", "Magistrat qui siège seul"]]);

    expect(readSenses()).toMatchObject([
      { headword: "juge unique", labels: ["procédure civile"], aliases: [{ text: "JU" }] },
    ]);
  });

  it("keeps the capital of a title that has one inside sentences", () => {
    writeFactSheet([["Trésor public", "On paie l'impôt au Trésor public"]]);

    expect(readSenses()).toMatchObject([{ headword: "Trésor public" }]);
  });

  it.each([
    ["Radon", "Gaz sans odeur"],
    ["Liste des pays signataires", "États liés par la convention"],
  ])("leaves out %s", (title, text) => {
    writeFactSheet([[title, text]]);

    expect(readSenses()).toEqual([]);
  });

  it.each<[string, (json: string) => string, string]>([
    ["truncated", (json) => json.slice(0, 10), "F1.json:2: expected a complete"],
    ["minified", (json) => JSON.stringify(JSON.parse(json)), "F1.json:1: expected a complete"],
    ["malformed", (json) => json.replace('"Titre"', "Titre"), "F1.json:6: invalid section"],
  ])("names the file, line and cause of a %s fact sheet", (_, corruptJson, expectedMessage) => {
    writeFactSheet([["Avenant", "Ajout à un contrat"]]);
    writeFile(
      FACT_SHEET_FILE,
      corruptJson(readFileSync(path.join(directory, FACT_SHEET_FILE), "utf8"))
    );

    expect(readSenses).toThrow(expectedMessage);
  });
});

it("reads a FranceTerme term whose second domain is law, without its feminine ending", () => {
  writeFranceTerme(["Informatique", "Droit"]);

  expect(readSenses()).toMatchObject([{ headword: "délégué aux fichiers" }]);
});

it("keeps only the Wiktionnaire senses that define a legal meaning", () => {
  writeWiktionnaire([
    { d: "Douze douzaines." },
    { d: "Copie exécutoire.", r: ["droit"] },
    { d: "Affaire importante.", r: ["droit", "argot"] },
    { d: "Variante de grossoyée.", r: ["droit"] },
    { d: "Armoire de bureau.", r: ["Administration"] },
  ]);

  expect(readSenses()).toMatchObject([{ text: "Copie exécutoire.", labels: [] }]);
});

it("leaves out an excluded headword", () => {
  writeFactSheet([["Semaine", "Durée fixée par la loi"]]);
  writeFile("law/exclusions/list.yaml", "- { reason: not a legal term, headwords: [semaine] }");

  expect(readSenses()).toEqual([]);
});

it.each(["Infraction liée à la prostitution", "Infraction sexuelle"])(
  "restricts « %s »",
  (text) => {
    writeFactSheet([["Racolage", text]]);
    writeFile("french/word-lists/list.yaml", "- { name: restrictedKeywords, words: prostitu* }");

    expect(readSenses()).toMatchObject([{ isRestricted: true }]);
  }
);
