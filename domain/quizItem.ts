import type { DictId } from "./dictionary";
import type { Level } from "./level";

const CLASSICAL_QUIZ_TYPES = [
  "meaning",
  "word",
  "derivative",
  "etymon",
  "formAnalysis",
  "culture",
  "phrases",
] as const;

export const QUIZ_TYPES = {
  french: [
    "synonyms",
    "etymology",
    "fillInTheBlank",
    "oddOneOut",
    "register",
    "families",
    "rephrasing",
    "distinction",
  ],
  latin: CLASSICAL_QUIZ_TYPES,
  greek: [...CLASSICAL_QUIZ_TYPES, "letters"],
  law: ["meaning", "term", "distinction", "ruling", "chronology"],
  geography: ["flags", "capitals", "demonyms", "borders", "chronology"],
  ai: ["meaning", "term", "englishEquivalent", "oddOneOut"],
} as const satisfies Record<DictId, readonly string[]>;

export type QuizType = (typeof QUIZ_TYPES)[DictId][number];

export const ALL_QUIZ_TYPES: QuizType[] = [...new Set(Object.values(QUIZ_TYPES).flat())];

/** `description` is read by screen readers, so it must not name the answer. */
export type QuizImage = { name: string; description: string };

/** The fields of a quiz item that a pack stores in its compressed body. */
export type QuizItemBody = {
  /** Shown above `prompt` when the prompt is not itself a question: « Complétez la phrase. » */
  instruction?: string;
  prompt: string;
  promptImage?: QuizImage;
  choices: string[];
  /** One per choice. The text of the choices stays hidden until the question is answered. */
  choiceImages?: QuizImage[];
  /** The index of the right choice, or every choice index in the right order. */
  answer: number | number[];
  explanation: string;
};

export type QuizItem = QuizItemBody & {
  id: string;
  dictId: DictId;
  type: QuizType;
  minLevel: Level;
  entryId: string;
};
