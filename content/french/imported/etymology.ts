import { deduplicateBy } from "../../../domain/collections";
import type { EntryLink } from "../../../domain/entry";
import { createEntryId } from "../../../domain/entryId";
import { removeLengthMarks } from "../../../domain/formAnalyses";
import { cleanSourceText, closeTruncatedText, formatSentence } from "./cleanText";

export const TRUNCATION_MARK = /\s*\[…\]$/;

/** Once an etymology is this long, its remaining paragraphs are left out. */
const SUFFICIENT_LENGTH = 120;
const MAX_ETYMONS = 3;

const LATIN_QUALIFIERS =
  "classique|impérial|médiéval|ecclésiastique|chrétien|tardif|populaire|vulgaire|scientifique|" +
  "moderne|scolastique|juridique|médical|botanique|archaïque|savant|postclassique|ancien";
const FRENCH_FUNCTION_WORDS =
  "et|ou|en|de|du|des|d|l|la|le|les|un|une|par|pour|avec|qui|que|qu|au|aux|dans|sur|sous|via|" +
  "puis|mais|est|a|se|dont|comme|signifiant|issu|voir|lui|où|sans|ne|il|on";
const ETYMON = new RegExp(
  `(?<=\\blatin (?:(?:${LATIN_QUALIFIERS}) )?)` +
    `(?!(?:${LATIN_QUALIFIERS}|${FRENCH_FUNCTION_WORDS})(?!\\p{L}))` +
    "[A-Za-zĀ-ŭȳ\\p{M}]{2,}(?![\\p{L}\\p{M}’-])" +
    "|(?<![\\p{L}\\p{M}*-])[\\p{Script=Greek}\\p{M}]{2,}(?![\\p{L}\\p{M}-])",
  "gu"
);

/** Joins the first paragraphs. Returns undefined for a placeholder or a bare cross-reference. */
export function cleanEtymology(paragraphs: string[] = []): string | undefined {
  let etymology = "";
  for (const paragraph of paragraphs) {
    if (etymology.length >= SUFFICIENT_LENGTH && etymology.endsWith(".")) {
      break;
    }
    const text = cleanSourceText(
      TRUNCATION_MARK.test(paragraph)
        ? closeTruncatedText(paragraph.replace(TRUNCATION_MARK, ""))
        : paragraph
    )
      .replace(/(?:^|(?<=\.) )→ voir.*/i, "")
      .replace(/[\s,;:]*→ voir/gi, "\u00A0; voir");
    if (/\p{L}/u.test(text)) {
      const isListItem = /[:;,]$/.test(etymology) || /[:;,]$/.test(text);
      etymology = `${etymology} ${isListItem ? text : formatSentence(text)}`.trim();
    }
  }
  return /^$|^Voir (?:à )?\S+$|^[^.]*:$|^\([^()]*\)\.$/.test(etymology)
    ? undefined
    : formatSentence(etymology);
}

/** Links the Latin and Greek words of `etymology`, and spells them in the text as in the links. */
export function linkEtymons(etymology: string): { text: string; etymons: EntryLink[] } {
  if (!/latin|grec/.test(etymology)) {
    return { text: etymology, etymons: [] };
  }
  const links = (etymology.match(ETYMON) ?? []).map(removeLengthMarks).map((word) => ({
    entryId: createEntryId(/\p{Script=Greek}/u.test(word) ? "greek" : "latin", word),
  }));
  return {
    text: etymology.replace(ETYMON, removeLengthMarks),
    etymons: deduplicateBy(links, ({ entryId }) => entryId).slice(0, MAX_ETYMONS),
  };
}

const BASE_WORD =
  /^(?:(?:Mot ?)?(?:dérivé|composé) d|D)(?:e |['’]|u verbe )([\p{L}-]+),? (?:avec le|et du) (?:suf|pré)fixe|^(?:Déverbal|Dénominal|Verlan|Apocope) d(?:e |['’])([\p{L}-]+)[.,]/iu;

/** Returns the French word from which an etymology derives its headword. */
export function findBaseWord([firstParagraph = ""]: string[] = []): string | undefined {
  const match = BASE_WORD.exec(firstParagraph);
  return match?.[1] ?? match?.[2];
}
