/** The list of every ruling, by date. Its items have `date`, `court` and `domain` attributes. */
export const RULINGS_LIST_ID = "rulings";

export const COURTS = [
  "conseilEtat",
  "tribunalConflits",
  "conseilConstitutionnel",
  "courCassation",
  "cjeu",
  "echr",
] as const;

export type Court = (typeof COURTS)[number];

export const RULING_STATUSES = ["standing", "codified", "qualified", "overruled"] as const;

export type Ruling = {
  court: Court;
  /** The chamber or panel: « Assemblée », « chambres réunies ». */
  formation?: string;
  /** yyyy-MM-dd */
  date: string;
  docket?: string;
  facts: string;
  question: string;
  solution: string;
  significance: string;
  status: (typeof RULING_STATUSES)[number];
  /** What codified, qualified or overruled the solution. */
  statusNote?: string;
};

export type LawExtras = {
  /** « Code civil, art. 1240 » */
  articles?: string[];
  ruling?: Ruling;
};
