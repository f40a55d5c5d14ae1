import { visitXmlElements, type XmlElement } from "../../sources/readXmlFile";
import { getSourcePath } from "../../sources/sources";

export type OfficialTerm = { headword: string; grammar: string; domain: string; text: string };

const GRAMMAR_BY_CATEGORY: Partial<Record<string, string>> = {
  "n.m.": "nom masculin",
  "n.f.": "nom féminin",
  "n.": "nom",
  "adj.": "adjectif",
  "v.": "verbe",
  "v.tr.": "verbe",
  "loc.n.m.": "locution nominale masculine",
  "loc.n.f.": "locution nominale féminine",
  "loc.adj.": "locution adjectivale",
  "loc.v.": "locution verbale",
};

const FEMININE_ENDING = /, -\p{L}+/gu;

/** Leaves out the terms written with an inversion or a note: « carte (à la) ». */
const PLAIN_TERM = /^[\p{L}\d'’ -]+$/u;

function listAbbreviations(term: XmlElement): string[] {
  return term.children
    .flatMap(({ children }) => children)
    .filter(({ attributes }) => ["Abréviation", "Forme abrégée"].includes(attributes.type ?? ""))
    .map(({ text }) => text.replace(/,.*/s, "").trim());
}

/** Returns the preferred term of an article, its synonyms and their abbreviations. */
function parseArticle({ children }: XmlElement): OfficialTerm[] {
  const text = children.find(({ name }) => name === "Definition")?.text.trim();
  const domain = children.find(({ name }) => name === "Domaine")?.children[0]?.text.trim();
  if (!text || !domain) {
    return [];
  }
  return children
    .filter(({ attributes }) => ["privilegie", "synonyme"].includes(attributes.statut ?? ""))
    .flatMap((term) => {
      const { Terme: spelling = "", categorie: category = "" } = term.attributes;
      const headword = spelling.replace(FEMININE_ENDING, "");
      return [
        { headword, grammar: GRAMMAR_BY_CATEGORY[category] ?? "locution", domain, text },
        ...listAbbreviations(term).map((abbreviation) => ({
          headword: abbreviation,
          grammar: "abréviation",
          domain,
          text: `${headword}. ${text}`,
        })),
      ];
    })
    .filter(({ headword }) => PLAIN_TERM.test(headword));
}

export function readOfficialTerms(sourcesDirectory: string): OfficialTerm[] {
  const terms: OfficialTerm[] = [];
  const file = getSourcePath(sourcesDirectory, "franceterme", "FranceTerme.xml");
  visitXmlElements(file, "Article", (article) => terms.push(...parseArticle(article)));
  return terms;
}
