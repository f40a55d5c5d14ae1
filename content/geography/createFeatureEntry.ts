import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import { createLinks } from "../links";
import type { EntryDraft } from "../types";
import { createAliases, listShortNames } from "./aliases";
import { type Feature, getFeatureId } from "./featureCollection";
import { createKeyFigures } from "./keyFigures";
import { createSense } from "./texts";

export function createFeatureEntry(feature: Feature): EntryDraft {
  const keyFigures = createKeyFigures(feature);
  return {
    id: getFeatureId(feature),
    domain: feature.domain,
    minLevel: feature.level,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: feature.kind,
    senses: [createSense(feature)],
    links: {
      countries: createLinks("geography", feature.countries),
      related: createLinks("geography", feature.related),
    },
    extras: keyFigures.length > 0 ? { keyFigures } : undefined,
    aliases: [
      ...createAliases("variant", listShortNames(feature.headword)),
      ...createAliases("otherName", feature.otherNames),
      ...createAliases("formerName", feature.formerNames),
      ...createAliases("demonym", feature.demonyms),
    ],
    hasCompleteCard: true,
  };
}
