import { cpSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { DATA_DIRECTORY } from "../../paths";

const AUTHORED_WORD = {
  headword: "lampe",
  partOfSpeech: "noun",
  gender: "feminine",
  minLevel: 1,
  levels: Object.fromEntries([1, 2, 3, 4, 5, 6, 7].map((level) => [level, `Texte ${level}.`])),
  childExample: "J'allume la lampe.",
  example: "La lampe éclaire le bureau.",
  plainEtymology: "Vient du latin.",
  etymology: "Du latin lampas.",
};

function createNoun(headword: string, senses: object[], section = {}, word = {}) {
  return { m: headword, l: [{ n: "noun", nat: "nom féminin", s: senses, ...section }], ...word };
}

const CORE_WORDS = [
  createNoun("lampe", [{ d: "Appareil qui éclaire." }], { api: "lɑ̃p" }),
  createNoun(
    "queue",
    [
      {
        d: "Prolongement du dos de nombreux animaux.",
        r: ["Félinologie"],
        x: [
          ["Une queue récente.", null, "Anne Roux, Bêtes, 1987"],
          ["Une queue ancienne.", null, "Paul Roux, Bêtes, Hetzel, 1864, page 3"],
          ["Le chien remue la queue.", null],
        ],
      },
      { d: "Pénis." },
      { d: "Déveine.", r: ["argot"] },
      { d: "Définition manquante ou à compléter." },
    ],
    { e: 0, syn: [["appendice"], ["traîne", "", ["vulgaire"]], ["zob"], ["motsansentrée"]] },
    { et: [["Du latin cōda."]], der: [["équeuter"]] }
  ),
  createNoun("appendice", [{ d: "Partie qui en prolonge une autre." }]),
  createNoun("traîne", [{ d: "Bas d’une robe." }], { e: 0 }, { et: [["D’un mot pour putain."]] }),
  createNoun("zob", [{ d: "Rien du tout." }]),
  createNoun("vagin", [{ d: "Organe génital qui sert au coït.", r: ["anatomie"] }], {
    syn: [["lampe"]],
  }),
];

const EXTENDED_FILES = {
  definitions: {
    "aix-en-provence": [{ label: "Nom propre", text: "Ville du Midi ^([1])." }],
    aixois: [
      { label: "Nom commun", text: "Habitant d’Aix." },
      { label: "Adjectif", text: "Relatif à Aix." },
    ],
    équeuter: [{ label: "Verbe", text: "Ôter la tige d’un fruit." }],
    lampes: [{ label: "Nom commun", text: "Pluriel de lampe." }],
    queue: [{ label: "Nom commun", text: "Prolongement du dos des animaux." }],
  },
  historique: {},
  phonetique: {},
  conjugaisons: {},
};

const TAGGED_RECORDS = [
  {
    word: "équeuter",
    pos: "verb",
    senses: [{ definition: "Ôter la tige d’un fruit.", tags: ["rare"] }],
  },
  { word: "se zébulonner", pos: "verb", senses: [{ definition: "S’agiter.", tags: [] }] },
];

const SIMPLIFIED_RECORDS = [
  { word: "queue", pos: "noun", senses: [{ d: "Bout du corps de certains animaux." }] },
];

const FILES = {
  "data/french/words/words.yaml": [AUTHORED_WORD],
  "wiktionnaire-core/data/dico/t-000.json": { e: CORE_WORDS },
  ...Object.fromEntries(
    Object.entries(EXTENDED_FILES).map(([kind, entries]) => [
      `wiktionnaire-extended/resources/${kind}/${kind}.json`,
      { entries },
    ])
  ),
  "wiktionnaire-learner/fr/monolingual/v1/aa.json": { entries: TAGGED_RECORDS },
  "wiktionnaire-learner/fr/learner/v1/aa.json": { entries: SIMPLIFIED_RECORDS },
  "lexique/Lexique383.tsv":
    "ortho\tlemme\tcgram\tnombre\tfreqlemfilms2\tfreqlemlivres\tfreqfilms2\tfreqlivres\n" +
    "queue\tqueue\tNOM\ts\t10\t12\t8\t9\n",
  "morphynet/fra/fra.derivational.v1.tsv": "lampe\tlampiste\tN\tN\tiste\tsuffix\n",
  "franceterme/FranceTerme.xml":
    "<CRITER><Article><Domaine><Dom>Sports</Dom></Domaine><Definition>Saut à deux.</Definition>" +
    '<Terme statut="privilegie" categorie="n.m." Terme="bisaut"/></Article></CRITER>',
};

/** Writes a few words in the shape of each source under `directory`, and authored data in `data`. */
export function writeTestSources(directory: string): void {
  for (const [relativePath, content] of Object.entries(FILES)) {
    const file = path.join(directory, relativePath);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, typeof content === "string" ? content : JSON.stringify(content));
  }
  cpSync(
    path.join(DATA_DIRECTORY, "french/word-lists"),
    path.join(directory, "data/french/word-lists"),
    { recursive: true }
  );
}
