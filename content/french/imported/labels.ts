import type { ImportedWords } from "./importedWord";

const MAX_LABEL_LENGTH = 40;

/** The tags of wiktionnaire-learner that tell a reader something. */
const LABEL_BY_TAG: Partial<Record<string, string>> = {
  analogy: "par analogie",
  Ancient: "Antiquité",
  Anglicism: "anglicisme",
  archaic: "archaïque",
  broadly: "par extension",
  childish: "langage enfantin",
  colloquial: "populaire",
  dated: "vieilli",
  ellipsis: "par ellipse",
  especially: "en particulier",
  euphemism: "par euphémisme",
  familiar: "familier",
  figuratively: "figuré",
  formal: "soutenu",
  hyperbole: "par hyperbole",
  impersonal: "impersonnel",
  informal: "familier",
  intransitive: "intransitif",
  ironic: "ironique",
  literally: "au sens propre",
  literary: "littéraire",
  metonymically: "par métonymie",
  neologism: "néologisme",
  obsolete: "désuet",
  offensive: "injurieux",
  pejorative: "péjoratif",
  physical: "physique",
  plural: "au pluriel",
  poetic: "poétique",
  pronominal: "pronominal",
  rare: "rare",
  rhetoric: "rhétorique",
  slang: "argot",
  transitive: "transitif",
  "very-familiar": "très familier",
  vulgar: "vulgaire",
};

/** Maps specialist names of disciplines to those that a school reader knows. */
const COMMON_LABELS: [RegExp, string][] = [
  [/^au physique$/, "physique"],
  [/^(?:lépidoptéro|coléoptéro)logie$/i, "entomologie"],
  [/^(?:félino|cyno|gliro|céto|ophio|primato|mamma|batracho|hippo)logie$/i, "zoologie"],
  [/^nosologie$/i, "médecine"],
];

/** Maintenance notices, and fragments of a longer label. */
const IGNORED_LABEL =
  /à préciser|à vérifier|^voir |^(?:parfois|quelquefois|souvent|surtout|ou|et)$/i;

export function translateTags(tags: string[]): string[] {
  return tags.flatMap((tag) => LABEL_BY_TAG[tag] ?? []);
}

/** Returns the labels to show: in lower case, except those that start with a proper name. */
export function formatLabels(
  labels: readonly string[],
  words: ImportedWords
): string[] | undefined {
  const formattedLabels = labels
    .filter((label) => label.length <= MAX_LABEL_LENGTH && !IGNORED_LABEL.test(label))
    .map((label) => COMMON_LABELS.find(([pattern]) => pattern.test(label))?.[1] ?? label)
    .map((label) =>
      words.get(label)?.some(({ grammar }) => grammar === "nom propre") ||
      /^\p{Lu}{2}|^\S+ (?:d’|du )?\p{Lu}|^Antiquité$| antique$|^Polynésie/u.test(label)
        ? label
        : label.charAt(0).toLowerCase() + label.slice(1)
    );
  return formattedLabels.length > 0 ? [...new Set(formattedLabels)] : undefined;
}
