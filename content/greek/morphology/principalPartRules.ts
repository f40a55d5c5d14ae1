import { contractEndings, type ContractionType } from "./contraction";
import {
  IRREGULAR_AORISTS,
  IRREGULAR_FUTURES,
  IRREGULAR_PERFECTS,
  IRREGULAR_PRESENTS,
  type IrregularParts,
} from "./irregularVerbs";
import * as endings from "./verbEndings";
import type { EndingTable, TenseSystem } from "./verbEndings";

/** Each suffix matches the end of a principal part in NFD. What precedes the match is the stem. */
type Conjugation = {
  active?: [suffix: RegExp, endings: EndingTable];
  middle?: [suffix: RegExp, endings: EndingTable];
};

export type PartRules = {
  tense: TenseSystem["tense"];
  activeVoice: TenseSystem["voice"];
  middleVoice: TenseSystem["voice"];
  irregularParts?: IrregularParts;
  /** The first that matches applies. */
  conjugations: Conjugation[];
};

function createContractPresent(vowelPattern: string, type: ContractionType): Conjugation {
  return {
    active: [new RegExp(`${vowelPattern}\u0301ω$`), contractEndings(endings.THEMATIC_ACTIVE, type)],
    middle: [
      new RegExp(`${vowelPattern}\u0301ομαι$`),
      contractEndings(endings.THEMATIC_MIDDLE, type),
    ],
  };
}

function selectFutureRows(table: EndingTable): EndingTable {
  const { indicative, optative, infinitive, participle } = table;
  return { indicative, optative, infinitive, participle };
}

const FUTURE_ACTIVE = selectFutureRows(endings.THEMATIC_ACTIVE);
export const FUTURE_MIDDLE = selectFutureRows(endings.THEMATIC_MIDDLE);

export const PRESENT_RULES: PartRules = {
  tense: "present",
  activeVoice: "active",
  middleVoice: "mediopassive",
  irregularParts: IRREGULAR_PRESENTS,
  conjugations: [
    createContractPresent("(?<=^ζ|(?:συ|δια|ανα)ζ|(?<!ω\u0313)χρ|διψ|πειν|^κν|^σμ|^ψ)α", "eta"),
    createContractPresent("α", "alpha"),
    createContractPresent(
      "(?<=^[^αεηιουω]+|πλ|(?<!υ|ει)πν|[^α]ρρ|(?:δια|κατα|παρα)ρρ)ε",
      "partialEpsilon"
    ),
    createContractPresent("ε", "epsilon"),
    createContractPresent("ο", "omicron"),
    { active: [/ω$/, endings.THEMATIC_ACTIVE], middle: [/ομαι$/, endings.THEMATIC_MIDDLE] },
    {
      active: [/υ\u0304?μι$/, endings.UPSILON_PRESENT_ACTIVE],
      middle: [/(?<=[νλ])υμαι$/, endings.UPSILON_PRESENT_MIDDLE],
    },
    { middle: [/αμαι$/, endings.ALPHA_PRESENT_MIDDLE] },
  ],
};

/** δέω, « lier », contracts throughout, unlike the other stems of one syllable. */
export const FULL_CONTRACTION_RULES: PartRules = {
  ...PRESENT_RULES,
  conjugations: [createContractPresent("ε", "epsilon")],
};

const FUTURE_RULES: PartRules = {
  tense: "future",
  activeVoice: "active",
  middleVoice: "middle",
  irregularParts: IRREGULAR_FUTURES,
  conjugations: [
    { active: [/(?<=^ε\u0313λ)ω\u0342$/, contractEndings(FUTURE_ACTIVE, "alpha")] },
    {
      active: [/ω\u0342$/, contractEndings(FUTURE_ACTIVE, "epsilon")],
      middle: [/ου\u0342μαι$/, contractEndings(FUTURE_MIDDLE, "epsilon")],
    },
    { active: [/ω$/, FUTURE_ACTIVE], middle: [/ομαι$/, FUTURE_MIDDLE] },
  ],
};

const AORIST_RULES: PartRules = {
  tense: "aorist",
  activeVoice: "active",
  middleVoice: "middle",
  irregularParts: IRREGULAR_AORISTS,
  conjugations: [
    { active: [/α$/, endings.SIGMATIC_ACTIVE], middle: [/α\u0301μην$/, endings.SIGMATIC_MIDDLE] },
    {
      active: [/ον$/, endings.STRONG_AORIST_ACTIVE],
      middle: [/ο\u0301μην$/, endings.STRONG_AORIST_MIDDLE],
    },
    { active: [/ην$/, endings.ETA_ROOT_AORIST] },
    { active: [/ων$/, endings.OMEGA_ROOT_AORIST] },
    { active: [/υ\u0304?ν$/, endings.UPSILON_ROOT_AORIST] },
  ],
};

const PERFECT_RULES: PartRules = {
  tense: "perfect",
  irregularParts: IRREGULAR_PERFECTS,
  activeVoice: "active",
  middleVoice: "mediopassive",
  conjugations: [
    { active: [/α$/, endings.PERFECT_ACTIVE] },
    { middle: [/(?<=πε)μμαι$/, endings.createPerfectMiddle("μμ μψ μπτ μφθ")] },
    { middle: [/(?<=η\u0301λε)γμαι$/, endings.createPerfectMiddle("γμ γξ γκτ γχθ")] },
    { middle: [/(?<=φα)σμαι$/, endings.createPerfectMiddle("σμ νσ ντ νθ")] },
    { middle: [/μμαι$/, endings.createPerfectMiddle("μμ ψ πτ φθ")] },
    { middle: [/γμαι$/, endings.createPerfectMiddle("γμ ξ κτ χθ")] },
    { middle: [/σμαι$/, endings.createPerfectMiddle("σμ σ στ σθ")] },
    { middle: [/λμαι$/, endings.createPerfectMiddle("λμ λσ λτ λθ")] },
    { middle: [/ρμαι$/, endings.createPerfectMiddle("ρμ ρσ ρτ ρθ")] },
    { middle: [/μαι$/, endings.createPerfectMiddle("μ σ τ σθ")] },
  ],
};

const PASSIVE_AORIST_RULES: PartRules = {
  tense: "aorist",
  activeVoice: "passive",
  middleVoice: "passive",
  conjugations: [
    { active: [/(?<=θ)ην$/, endings.THETA_PASSIVE_AORIST] },
    { active: [/ην$/, endings.PASSIVE_AORIST] },
  ],
};

/** The rules of the six principal parts, in dictionary order. */
export const PRINCIPAL_PART_RULES = [
  PRESENT_RULES,
  FUTURE_RULES,
  AORIST_RULES,
  PERFECT_RULES,
  PERFECT_RULES,
  PASSIVE_AORIST_RULES,
];
