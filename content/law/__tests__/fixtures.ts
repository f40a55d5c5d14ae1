import { RULING_COLLECTION } from "../rulingCollection";
import type { ImportedSense } from "../sources/importedSense";
import { TERM_COLLECTION } from "../termCollection";

export function createTerm(fields: Record<string, unknown> = {}) {
  return TERM_COLLECTION.schema.parse({
    headword: "bail",
    domain: "contract",
    minLevel: 2,
    plain: "Accord qui permet d'habiter un logement contre un loyer.",
    licence: "Contrat qui procure la jouissance temporaire d'une chose.",
    ...fields,
  });
}

export function createRuling(fields: Record<string, unknown> = {}) {
  return RULING_COLLECTION.schema.parse({
    headword: "Blanco",
    court: "tribunalConflits",
    date: "1873-02-08",
    domain: "administrative",
    plain: "L'État répare les dommages de ses services.",
    principle: "La responsabilité de l'État obéit à des règles propres.",
    facts: "Un wagonnet renverse une enfant.",
    question: "Quel juge est compétent ?",
    solution: "Le juge administratif.",
    significance: "Le droit administratif est autonome.",
    status: "standing",
    terms: ["service public"],
    ...fields,
  });
}

export function createImportedSense(fields: Partial<ImportedSense> = {}): ImportedSense {
  return {
    sourceId: "service-public",
    headword: "bail",
    text: "Contrat de location.",
    labels: [],
    topic: "",
    aliases: [],
    ...fields,
  };
}
