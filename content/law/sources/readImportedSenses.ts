import { readCollection } from "../../authored/readCollection";
import { createContentFilter } from "../../french/imported/contentFilter";
import { readWordLists } from "../../french/wordLists";
import type { BuildContext } from "../../types";
import { EXCLUSION_COLLECTION } from "../exclusionCollection";
import { readFranceTermeSenses } from "./franceTerme";
import type { ImportedSense } from "./importedSense";
import { readServicePublicSenses } from "./servicePublic";
import { readWiktionnaireSenses } from "./wiktionnaire";

/** The keywords of the French dictionary miss these definitions, whose wording is neutral. */
const SEXUAL_OFFENCE_PATTERN = /(?<!orientation |homo)sexuel|incest|pédo/i;

/** Returns the plain-language senses first. */
export function readImportedSenses({
  dataDirectory,
  sourcesDirectory,
}: BuildContext): ImportedSense[] {
  const { isCrudeText } = createContentFilter(readWordLists(dataDirectory));
  const isRestrictedText = (text: string): boolean =>
    isCrudeText(text) || SEXUAL_OFFENCE_PATTERN.test(text);
  const excludedHeadwords = new Set(
    readCollection(EXCLUSION_COLLECTION, dataDirectory).flatMap(({ headwords }) => headwords)
  );
  return [
    ...readServicePublicSenses(sourcesDirectory),
    ...readFranceTermeSenses(sourcesDirectory),
    ...readWiktionnaireSenses(sourcesDirectory),
  ]
    .filter(({ headword }) => !excludedHeadwords.has(headword))
    .map((sense) =>
      isRestrictedText(`${sense.headword} ${sense.text}`) ? { ...sense, isRestricted: true } : sense
    );
}
