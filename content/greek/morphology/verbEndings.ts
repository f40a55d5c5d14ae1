import type { MorphTag } from "../../../domain/form";
import { prefixRow } from "./cells";

/**
 * Rows in the notation of `parseCells`, one cell a person. An ending without an accent gives a
 * recessive form. `past` is the augmented indicative. `participle` lists the three nominatives and
 * the genitive, or only the masculine of a participle in -μενος.
 */
export type EndingTable = Partial<
  Record<
    "indicative" | "past" | "subjunctive" | "optative" | "imperative" | "infinitive" | "participle",
    string
  >
>;

/** The forms of one tense stem in one voice. */
export type TenseSystem = {
  tense: "present" | "future" | "aorist" | "perfect";
  voice: MorphTag<"voice">;
  stem: string;
  /** Without it, the `past` row is not generated. */
  augmentedStem?: string;
  endings: EndingTable;
};

export const THEMATIC_ACTIVE = {
  indicative: "ω εις ει ομεν ετε ουσι(ν)",
  past: "ον ες ε(ν) ομεν ετε ον",
  subjunctive: "ω ῃς ῃ ωμεν ητε ωσι(ν)",
  optative: "οιμι οις οι_ οιμεν οιτε οιεν",
  imperative: "- ε ετω - ετε οντων",
  infinitive: "ειν",
  participle: "ων ουσα ον οντος",
};

export const THEMATIC_MIDDLE = {
  indicative: "ομαι ει/ῃ εται ομεθα εσθε ονται",
  past: "ομην ου ετο ομεθα εσθε οντο",
  subjunctive: "ωμαι ῃ ηται ωμεθα ησθε ωνται",
  optative: "οιμην οιο οιτο οιμεθα οισθε οιντο",
  imperative: "- ου εσθω - εσθε εσθων",
  infinitive: "εσθαι",
  participle: "ομενος",
};

export const SIGMATIC_ACTIVE = {
  past: "α ας ε(ν) αμεν ατε αν",
  subjunctive: THEMATIC_ACTIVE.subjunctive,
  optative: "αιμι ειας/αις ειε(ν)/αι_ αιμεν αιτε ειαν/αιεν",
  imperative: "- ον ατω - ατε αντων",
  infinitive: "αι",
  participle: "α_ς α_σα αν αντος",
};

export const SIGMATIC_MIDDLE = {
  past: "αμην ω ατο αμεθα ασθε αντο",
  subjunctive: THEMATIC_MIDDLE.subjunctive,
  optative: "αιμην αιο αιτο αιμεθα αισθε αιντο",
  imperative: "- αι ασθω - ασθε ασθων",
  infinitive: "ασθαι",
  participle: "αμενος",
};

export const STRONG_AORIST_ACTIVE = {
  ...THEMATIC_ACTIVE,
  indicative: undefined,
  infinitive: "εῖν",
  participle: "ών οῦσα όν όντος",
};

export const STRONG_AORIST_MIDDLE = {
  ...THEMATIC_MIDDLE,
  indicative: undefined,
  imperative: "- οῦ εσθω - εσθε εσθων",
  infinitive: "έσθαι",
};

export const PASSIVE_AORIST = {
  past: "ην ης η ημεν ητε ησαν",
  subjunctive: "ῶ ῇς ῇ ῶμεν ῆτε ῶσι(ν)",
  optative: "είην είης είη εῖμεν/είημεν εῖτε/είητε εῖεν/είησαν",
  imperative: "- ηθι ητω - ητε εντων",
  infinitive: "ῆναι",
  participle: "είς εῖσα έν έντος",
};

/** The imperative ending -θι loses its aspirate after -θη-. */
export const THETA_PASSIVE_AORIST = { ...PASSIVE_AORIST, imperative: "- ητι ητω - ητε εντων" };

export const ETA_ROOT_AORIST = {
  ...PASSIVE_AORIST,
  optative: "αίην αίης αίη αῖμεν αῖτε αῖεν",
  imperative: "- ηθι ητω - ητε αντων",
  participle: "άς ᾶσα άν άντος",
};

export const OMEGA_ROOT_AORIST = {
  past: "ων ως ω ωμεν ωτε ωσαν",
  subjunctive: "ῶ ῷς ῷ ῶμεν ῶτε ῶσι(ν)",
  optative: "οίην οίης οίη οῖμεν οῖτε οῖεν",
  imperative: "- ωθι ωτω - ωτε οντων",
  infinitive: "ῶναι",
  participle: "ούς οῦσα όν όντος",
};

export const UPSILON_ROOT_AORIST = {
  past: "υ_ν υ_ς υ_ υ_μεν υ_τε υ_σαν",
  subjunctive: "υω υῃς υῃ υωμεν υητε υωσι(ν)",
  imperative: "- υ_θι υ_τω - υ_τε υντων",
  infinitive: "ῦναι",
  participle: "ύς ῦσα ύν ύντος",
};

export const UPSILON_PRESENT_ACTIVE = {
  indicative: "υ_μι υ_ς υ_σι(ν) υμεν υτε υα_σι(ν)",
  past: "υ_ν υ_ς υ_ υμεν υτε υσαν",
  subjunctive: UPSILON_ROOT_AORIST.subjunctive,
  optative: "υοιμι υοις υοι_ υοιμεν υοιτε υοιεν",
  imperative: "- υ_ υτω - υτε υντων",
  infinitive: "ύναι",
  participle: UPSILON_ROOT_AORIST.participle,
};

/** Returns the middle endings that follow the stem vowel directly, with `vowel` before each. */
export function createAthematicMiddle(vowel: string): EndingTable {
  return {
    indicative: prefixRow(vowel, "μαι σαι ται μεθα σθε νται"),
    past: prefixRow(vowel, "μην σο το μεθα σθε ντο"),
    imperative: prefixRow(vowel, "- σο σθω - σθε σθων"),
    infinitive: `${vowel}σθαι`,
    participle: `${vowel}μενος`,
  };
}

export const UPSILON_PRESENT_MIDDLE = {
  ...createAthematicMiddle("υ"),
  subjunctive: prefixRow("υ", THEMATIC_MIDDLE.subjunctive),
  optative: prefixRow("υ", THEMATIC_MIDDLE.optative),
};

export const ALPHA_PRESENT_MIDDLE = {
  ...SIGMATIC_MIDDLE,
  ...createAthematicMiddle("α"),
  past: SIGMATIC_MIDDLE.past,
};

export const PERFECT_ACTIVE = {
  indicative: "α ας ε(ν) αμεν ατε α_σι(ν)",
  past: "ειν/η εις/ης ει εμεν/ειμεν ετε/ειτε εσαν/εισαν",
  subjunctive: THEMATIC_ACTIVE.subjunctive,
  optative: THEMATIC_ACTIVE.optative,
  infinitive: "έναι",
  participle: "ώς υῖα ός ότος",
};

/**
 * `clusters` lists what the end of the stem becomes together with μ, σ, τ and σθ. The third person
 * plural of a consonant stem is periphrastic.
 */
export function createPerfectMiddle(clusters: string): EndingTable {
  const [mu, sigma, tau, theta] = clusters.split(" ");
  const isVowelStem = mu === "μ";
  return {
    indicative: `${mu}αι ${sigma}αι ${tau}αι ${mu}εθα ${theta}ε ${isVowelStem ? "νται" : "-"}`,
    past: `${mu}ην ${sigma}ο ${tau}ο ${mu}εθα ${theta}ε ${isVowelStem ? "ντο" : "-"}`,
    imperative: `- ${sigma}ο ${theta}ω - ${theta}ε ${theta}ων`,
    infinitive: `${theta}αι`,
    participle: `${mu}ένος`,
  };
}
