import { parseSpelling } from "./accents";
import { prefixRow } from "./cells";
import {
  createAthematicMiddle,
  type EndingTable,
  ETA_ROOT_AORIST,
  OMEGA_ROOT_AORIST,
  PASSIVE_AORIST,
  PERFECT_ACTIVE,
  type TenseSystem,
  THEMATIC_MIDDLE,
} from "./verbEndings";

const OMICRON_MIDDLE = {
  ...createAthematicMiddle("ο"),
  subjunctive: "ῶμαι ῷ ῶται ώμεθα ῶσθε ῶνται",
  optative: "οίμην οῖο οῖτο οίμεθα οῖσθε οῖντο",
};

const EPSILON_MIDDLE = {
  ...createAthematicMiddle("ε"),
  subjunctive: "ῶμαι ῇ ῆται ώμεθα ῆσθε ῶνται",
  optative: "είμην εῖο εῖτο είμεθα εῖσθε εῖντο",
};

const EPSILON_PRESENT = {
  ...PASSIVE_AORIST,
  indicative: "ημι ης ησι(ν) εμεν ετε εα_σι(ν)",
  past: "ην εις ει εμεν ετε εσαν",
  imperative: "- ει ετω - ετε εντων",
  infinitive: "έναι",
};

/** `stems` holds the stem and the augmented stem. When it is empty, the rows hold whole forms. */
function createSystems(
  tense: TenseSystem["tense"],
  stems: string,
  tables: { active?: EndingTable; middle?: EndingTable }
): TenseSystem[] {
  const [stem = "", augmentedStem = ""] = parseSpelling(stems).split(" ");
  const voices = [
    ["active", tables.active],
    [tense === "present" ? "mediopassive" : "middle", tables.middle],
  ] as const;
  return voices.flatMap(([voice, endings]) =>
    endings ? [{ tense, voice, stem, augmentedStem, endings }] : []
  );
}

export type IrregularParts = Partial<Record<string, TenseSystem[]>>;

export const IRREGULAR_PRESENTS: IrregularParts = {
  δίδωμι: createSystems("present", "διδ ἐδιδ", {
    active: {
      ...OMEGA_ROOT_AORIST,
      indicative: "ωμι ως ωσι(ν) ομεν οτε οα_σι(ν)",
      past: "ουν ους ου ομεν οτε οσαν",
      imperative: "- ου οτω - οτε οντων",
      infinitive: "όναι",
    },
    middle: OMICRON_MIDDLE,
  }),
  τίθημι: createSystems("present", "τιθ ἐτιθ", { active: EPSILON_PRESENT, middle: EPSILON_MIDDLE }),
  ἵημι: createSystems("present", "ἱ ἱ", {
    active: { ...EPSILON_PRESENT, indicative: "ημι ης ησι(ν) εμεν ετε ᾶσι(ν)" },
    middle: EPSILON_MIDDLE,
  }),
  ἵστημι: createSystems("present", "ἱστ ἱ_στ", {
    active: {
      ...ETA_ROOT_AORIST,
      indicative: "ημι ης ησι(ν) αμεν ατε ᾶσι(ν)",
      past: "ην ης η αμεν ατε ασαν",
      imperative: "- η ατω - ατε αντων",
      infinitive: "άναι",
    },
    middle: {
      ...EPSILON_MIDDLE,
      ...createAthematicMiddle("α"),
      optative: "αίμην αῖο αῖτο αίμεθα αῖσθε αῖντο",
    },
  }),
  εἰμί: createSystems("present", "", {
    active: {
      indicative: "εἰμί εἶ ἐστί(ν) ἐσμέν ἐστέ εἰσί(ν)",
      past: "ἦν/ἦ ἦσθα ἦν ἦμεν ἦτε ἦσαν",
      subjunctive: "ὦ ᾖς ᾖ ὦμεν ἦτε ὦσι(ν)",
      optative: "εἴην εἴης εἴη εἶμεν/εἴημεν εἶτε/εἴητε εἶεν/εἴησαν",
      imperative: "- ἰσθι ἐστω - ἐστε ἐστων/ὀντων",
      infinitive: "εἶναι",
      participle: "ὤν οὖσα ὄν ὄντος",
    },
  }),
  εἶμι: createSystems("present", "", {
    active: {
      indicative: "εἰμι εἰ εἰσι(ν) ἰμεν ἰτε ἰα_σι(ν)",
      past: "ᾖα/ᾔειν ᾔεισθα/ᾔεις ᾔει(ν) ᾖμεν ᾖτε ᾖσαν/ᾔεσαν",
      subjunctive: "ἴω ἴῃς ἴῃ ἴωμεν ἴητε ἴωσι(ν)",
      optative: "ἴοιμι/ἰοίην ἴοις ἴοι ἴοιμεν ἴοιτε ἴοιεν",
      imperative: "- ἰθι ἰτω - ἰτε ἰοντων",
      infinitive: "ἰέναι",
      participle: "ἰών ἰοῦσα ἰόν ἰόντος",
    },
  }),
  φημί: createSystems("present", "φ ἐφ", {
    active: {
      ...ETA_ROOT_AORIST,
      indicative: "ημί ῄς/ής ησί(ν) αμέν ατέ ασί(ν)",
      past: "ην ησθα/ης η αμεν ατε ασαν",
      imperative: "- αθι ατω - ατε αντων",
      infinitive: "άναι",
    },
  }),
  κεῖμαι: createSystems("present", "κ ἐκ", {
    middle: { ...createAthematicMiddle("ει"), infinitive: "εῖσθαι" },
  }),
  κάθημαι: createSystems("present", "καθ ἐκαθ", {
    middle: { ...createAthematicMiddle("η"), infinitive: "ῆσθαι" },
  }),
  χρή: createSystems("present", "", {
    active: {
      indicative: "- - χρή",
      past: "- - χρῆν/ἐχρῆν",
      subjunctive: "- - χρῇ",
      optative: "- - χρείη",
      infinitive: "χρῆναι",
    },
  }),
  οἶδα: createSystems("perfect", "", {
    active: {
      indicative: "οἰδα οἰσθα οἰδε(ν) ἰσμεν ἰστε ἰσα_σι(ν)",
      past: "ᾔδη/ᾔδειν ᾔδησθα/ᾔδεις ᾔδει(ν) ᾖσμεν/ᾔδεμεν ᾖστε/ᾔδετε ᾖσαν/ᾔδεσαν",
      subjunctive: prefixRow("εἰδ", PASSIVE_AORIST.subjunctive),
      optative: prefixRow("εἰδ", PASSIVE_AORIST.optative),
      imperative: "- ἰσθι ἰστω - ἰστε ἰστων",
      infinitive: "εἰδέναι",
      participle: prefixRow("εἰδ", PERFECT_ACTIVE.participle),
    },
  }),
  ἔοικα: createSystems("perfect", "ἐοικ ἐῳκ", { active: PERFECT_ACTIVE }),
  εἴωθα: createSystems("perfect", "εἰωθ εἰωθ", { active: PERFECT_ACTIVE }),
};

export const IRREGULAR_FUTURES: IrregularParts = {
  ἔσομαι: createSystems("future", "", {
    middle: {
      indicative: "ἔσομαι ἔσει/ἔσῃ ἔσται ἐσόμεθα ἔσεσθε ἔσονται",
      optative: prefixRow("ἐσ", THEMATIC_MIDDLE.optative),
      infinitive: "ἔσεσθαι",
      participle: "ἐσόμενος",
    },
  }),
};

export const IRREGULAR_AORISTS: IrregularParts = {
  ἔδωκα: createSystems("aorist", "δ ἐδ", {
    active: {
      ...OMEGA_ROOT_AORIST,
      past: "ωκα ωκας ωκε(ν) ομεν οτε οσαν/ωκαν",
      imperative: "- ος οτω - οτε οντων",
      infinitive: "οῦναι",
    },
    middle: {
      ...OMICRON_MIDDLE,
      indicative: undefined,
      past: "ομην ου οτο ομεθα οσθε οντο",
      imperative: "- ου οσθω - οσθε οσθων",
    },
  }),
  ἔθηκα: createSystems("aorist", "θ ἐθ", {
    active: {
      ...PASSIVE_AORIST,
      past: "ηκα ηκας ηκε(ν) εμεν ετε εσαν/ηκαν",
      imperative: "- ες ετω - ετε εντων",
      infinitive: "εῖναι",
    },
    middle: {
      ...EPSILON_MIDDLE,
      indicative: undefined,
      past: "εμην ου ετο εμεθα εσθε εντο",
      imperative: "- ου εσθω - εσθε εσθων",
    },
  }),
  ἧκα: createSystems("aorist", "", {
    active: {
      past: "ἧκα ἧκας ἧκε(ν) εἷμεν εἷτε εἷσαν/ἧκαν",
      subjunctive: "ὧ ᾗς ᾗ ὧμεν ἧτε ὧσι(ν)",
      optative: "εἵην εἵης εἵη εἷμεν εἷτε εἷεν",
      imperative: "- ἑς ἑτω - ἑτε ἑντων",
      infinitive: "εἷναι",
      participle: "εἵς εἷσα ἕν ἕντος",
    },
    middle: {
      past: "εἵμην εἷσο εἷτο εἵμεθα εἷσθε εἷντο",
      subjunctive: "ὧμαι ᾗ ἧται ὥμεθα ἧσθε ὧνται",
      optative: "εἵμην εἷο εἷτο εἵμεθα εἷσθε εἷντο",
      imperative: "- οὗ ἑσθω - ἑσθε ἑσθων",
      infinitive: "ἕσθαι",
      participle: "ἕμενος",
    },
  }),
};

export const IRREGULAR_PERFECTS: IrregularParts = {
  ἕστηκα: createSystems("perfect", "ἑστ εἱστ", {
    active: {
      indicative: "ηκα ηκας ηκε(ν) αμεν/ηκαμεν ατε/ηκατε ᾶσι(ν)/ηκα_σι(ν)",
      past: "ηκειν/ηκη ηκεις/ηκης ηκει ηκεμεν ηκετε ηκεσαν",
      infinitive: "άναι/ηκέναι",
      participle: prefixRow("ηκ", PERFECT_ACTIVE.participle),
    },
  }),
};
