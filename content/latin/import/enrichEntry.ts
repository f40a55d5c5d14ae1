import type { Quote } from "../../../domain/entry";
import { parseEntryId } from "../../../domain/entryId";
import { createLinks } from "../../links";
import type { EntryDraft } from "../../types";
import type { Derivation } from "./readDerivations";

export type EntryFacts = { descendants: string[]; derivations: Derivation[]; quotation?: Quote };

const MAX_LINK_COUNT = 8;

function formatEtymology({ baseId, affix }: Derivation): string {
  const affixName = affix.startsWith("-") ? "suffixe" : "préfixe";
  return `Dérivé de ${parseEntryId(baseId).headword}, avec le ${affixName} ${affix}.`;
}

/** Adds to a Collatinus entry what the other sources say of it. */
export function enrichEntry(entry: EntryDraft, facts: EntryFacts): EntryDraft {
  const { descendants, derivations } = facts;
  const origin = derivations.find(({ derivedId }) => derivedId === entry.id);
  const relatedIds = derivations.map(({ baseId, derivedId }) =>
    baseId === entry.id ? derivedId : baseId
  );
  // Nothing tells which of several senses a sentence illustrates.
  const quotation = entry.senses.length === 1 ? facts.quotation : undefined;
  return {
    ...entry,
    sourceIds: [
      ...entry.sourceIds,
      ...(quotation ? ["latin-corpus"] : []),
      ...(derivations.length > 0 ? ["unimorph-latin"] : []),
      ...(descendants.length > 0 ? ["wiktionnaire-core"] : []),
    ],
    senses: entry.senses.map((sense) => ({ ...sense, quotations: quotation && [quotation] })),
    etymology: origin && formatEtymology(origin),
    links: {
      etymons: origin && [{ entryId: origin.baseId }],
      descendants: createLinks("french", descendants.slice(0, MAX_LINK_COUNT)),
      related: [...new Set(relatedIds)].slice(0, MAX_LINK_COUNT).map((entryId) => ({ entryId })),
    },
    hasCompleteCard: descendants.length > 0,
  };
}
