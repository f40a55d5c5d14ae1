import { type GenderRows, type InflectionModel, parseGenders } from "./endingTable";

export const FIRST_CLASS_ROWS = {
  masculine: "us e um ī ō ō | ī ī ōs ōrum īs īs",
  feminine: "a a am ae ae ā | ae ae ās ārum īs īs",
  neuter: "um um um ī ō ō | a a a ōrum īs īs",
};

export const COMPARATIVE_ROWS = {
  masculine: "or or ōrem ōris ōrī ōre | ōrēs ōrēs ōrēs ōrum ōribus ōribus",
  neuter: "us us us ōris ōrī ōre | ōra ōra ōra ōrum ōribus ōribus",
};

export const PRESENT_PARTICIPLE_ROWS = {
  masculine: "* * em is ī e/ī | ēs ēs ēs~īs ium~um ibus ibus",
  neuter: "* * * is ī e/ī | ia ia ia ium ibus ibus",
};

const SECOND_CLASS_ROWS = {
  masculine: "is is em is ī ī | ēs ēs ēs~īs ium ibus ibus",
  neuter: "e e e is ī ī | ia ia ia ium ibus ibus",
};

function createModel(label: string | undefined, rows: GenderRows): InflectionModel {
  return { label, endings: parseGenders(rows) };
}

export const ADJECTIVE_MODELS = {
  bonus: createModel("1re classe", FIRST_CLASS_ROWS),
  pulcher: createModel("1re classe", {
    ...FIRST_CLASS_ROWS,
    masculine: "* * um ī ō ō | ī ī ōs ōrum īs īs",
  }),
  fortis: createModel("2e classe", SECOND_CLASS_ROWS),
  acer: createModel("2e classe", {
    ...SECOND_CLASS_ROWS,
    masculine: "* * em is ī ī | ēs ēs ēs~īs ium ibus ibus",
    feminine: SECOND_CLASS_ROWS.masculine,
  }),
  ingens: createModel("2e classe", {
    masculine: "* * em is ī ī~e | ēs ēs ēs~īs ium~um ibus ibus",
    neuter: "* * * is ī ī | ia ia ia ium ibus ibus",
  }),
  vetus: createModel("2e classe", {
    masculine: "* * em is ī e~ī | ēs ēs ēs um ibus ibus",
    neuter: "* * * is ī e | a a a um ibus ibus",
  }),
  inops: createModel("2e classe", {
    masculine: "* * em is ī e/ī | ēs ēs ēs um ibus ibus",
    neuter: "* * * is ī e/ī | -~a~ia - - um ibus ibus",
  }),
  melior: createModel("comparatif", COMPARATIVE_ROWS),
  solus: createModel(undefined, {
    masculine: "* - um īus ī ō | ī - ōs ōrum īs īs",
    feminine: "a - am īus ī ā | ae - ās ārum īs īs",
    neuter: "um - um īus ī ō | a - a ōrum īs īs",
  }),
  duo: createModel(undefined, {
    masculine: "- - - - - - | o - ōs/o ōrum ōbus ōbus",
    feminine: "- - - - - - | ae - ās ārum ābus ābus",
    neuter: "- - - - - - | o - o ōrum ōbus ōbus",
  }),
};
