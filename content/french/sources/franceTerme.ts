import { visitXmlElements, type XmlElement } from "../../sources/readXmlFile";
import { getSourcePath } from "../../sources/sources";

export type OfficialTerm = { headword: string; grammar: string; domain: string; text: string };

const GRAMMAR_BY_CATEGORY: Partial<Record<string, string>> = {
  "n.m.": "nom masculin",
  "n.f.": "nom féminin",
  "n.": "nom",
  "adj.": "adjectif",
  "v.": "verbe",
  "loc.n.m.": "locution nominale masculine",
  "loc.n.f.": "locution nominale féminine",
  "loc.adj.": "locution adjectivale",
  "loc.v.": "locution verbale",
};

/** Leaves out the terms written with a feminine ending or an inversion: « chargé, -e de… ». */
const PLAIN_TERM = /^[\p{L}\d'’ -]+$/u;

function parseArticle({ children }: XmlElement): OfficialTerm[] {
  const term = children.find(({ attributes }) => attributes.statut === "privilegie")?.attributes;
  const text = children.find(({ name }) => name === "Definition")?.text;
  const domain = children.find(({ name }) => name === "Domaine")?.children[0]?.text.trim();
  if (!term?.Terme || !PLAIN_TERM.test(term.Terme) || !text || !domain) {
    return [];
  }
  const grammar = GRAMMAR_BY_CATEGORY[term.categorie ?? ""] ?? "locution";
  return [{ headword: term.Terme, grammar, domain, text: text.replace(/\s+/g, " ") }];
}

export function readOfficialTerms(sourcesDirectory: string): OfficialTerm[] {
  const terms: OfficialTerm[] = [];
  const file = getSourcePath(sourcesDirectory, "franceterme", "FranceTerme.xml");
  visitXmlElements(file, "Article", (article) => terms.push(...parseArticle(article)));
  return terms;
}
