import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";
import type { Court, Ruling } from "../../domain/law/extras";
import { createLinks } from "../links";
import type { EntryDraft } from "../types";
import { getPlainLevel, LICENCE_LEVEL } from "./levels";
import type { AuthoredRuling } from "./rulingCollection";

const COURT_NAMES: Record<Court, string> = {
  conseilEtat: "Conseil d’État",
  tribunalConflits: "Tribunal des conflits",
  conseilConstitutionnel: "Conseil constitutionnel",
  courCassation: "Cour de cassation",
  cjeu: "CJUE",
  echr: "Cour européenne des droits de l’homme",
};

/** Earlier rulings of the Court of Justice are cited under its former name, CJCE. */
const LISBON_TREATY_DATE = "2009-12-01";

const DATE_FORMAT = new Intl.DateTimeFormat("fr", { dateStyle: "long", timeZone: "UTC" });

/** Returns « Tribunal des conflits, 8 février 1873 ». */
export function formatCitation({ court, date }: Pick<Ruling, "court" | "date">): string {
  const courtName = court === "cjeu" && date < LISBON_TREATY_DATE ? "CJCE" : COURT_NAMES[court];
  return `${courtName}, ${DATE_FORMAT.format(new Date(date)).replace(/^1 /, "1er ")}`;
}

/** « Costa c. ENEL » is also cited with « c/ » and « contre ». */
function listNameVariants(name: string): string[] {
  return name.includes(" c. ")
    ? [" c/ ", " contre "].map((word) => name.replace(" c. ", word))
    : [];
}

export function createRulingEntry(authoredRuling: AuthoredRuling): EntryDraft {
  const { headword, otherNames, domain, minLevel, plain, principle, terms } = authoredRuling;
  const { court, formation, date, docket, status, statusNote } = authoredRuling;
  const { facts, question, solution, significance } = authoredRuling;
  const citation = { court, formation, date, docket };
  const ruling = { ...citation, facts, question, solution, significance, status, statusNote };
  return {
    id: createEntryId("law", headword),
    domain,
    minLevel,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: formatCitation(ruling),
    senses: [{ textByLevel: { [getPlainLevel(minLevel)]: plain, [LICENCE_LEVEL]: principle } }],
    links: { terms: createLinks("law", terms) },
    extras: { ruling },
    hasCompleteCard: true,
    aliases: [...otherNames, ...listNameVariants(headword)].map((text) => ({
      kind: "otherName",
      text,
    })),
  };
}
