import { type InflectionModel, parseCases } from "./endingTable";

function createModel(declension: number, row: string): InflectionModel {
  const ordinal = declension === 1 ? "1re" : `${declension}e`;
  return { label: `${ordinal} déclinaison`, endings: parseCases(row) };
}

export const NOUN_MODELS = {
  rosa: createModel(1, "a a am ae ae ā | ae ae ās ārum īs īs"),
  dominus: createModel(2, "us e um ī ō ō | ī ī ōs ōrum īs īs"),
  filius: createModel(2, "ius ī ium iī iō iō | iī iī iōs iōrum iīs iīs"),
  ager: createModel(2, "* * um ī ō ō | ī ī ōs ōrum īs īs"),
  templum: createModel(2, "um um um ī ō ō | a a a ōrum īs īs"),
  vulgus: createModel(2, "us us us ī ō ō | - - - - - -"),
  consul: createModel(3, "* * em is ī e | ēs ēs ēs um ibus ibus"),
  civis: createModel(3, "* * em is ī e | ēs ēs ēs~īs ium ibus ibus"),
  turris: createModel(3, "is is im/em is ī ī/e | ēs ēs ēs~īs ium ibus ibus"),
  corpus: createModel(3, "* * * is ī e | a a a um ibus ibus"),
  mare: createModel(3, "* * * is ī ī | ia ia ia ium ibus ibus"),
  vis: createModel(3, "is is im - - ī | irēs irēs irēs~irīs irium iribus iribus"),
  manus: createModel(4, "us us um ūs uī ū | ūs ūs ūs uum ibus ibus"),
  arcus: createModel(4, "us us um ūs uī ū | ūs ūs ūs uum ubus~ibus ubus"),
  domus: createModel(4, "us us um ūs uī ō~ū | ūs ūs ōs/ūs uum/ōrum ibus ibus"),
  cornu: createModel(4, "u u u ūs uī/ū ū | ua ua ua uum ibus ibus"),
  res: createModel(5, "ēs ēs em eī eī ē | ēs ēs ēs ērum ēbus ēbus"),
  dies: createModel(5, "iēs iēs iem iēī iēī iē | iēs iēs iēs iērum iēbus iēbus"),
  // Nouns that keep Greek endings in the singular.
  epitome: createModel(1, "ē ē ēn~am ēs ae ē | ae ae ās ārum īs īs"),
  Anchises: createModel(1, "ēs ē~a ēn~am~em ae ae ē/ā | ae ae ās ārum~um īs īs"),
  Boreas: createModel(1, "ās ā am/ān ae ae ā | ae ae ās ārum īs īs"),
  Lesbos: createModel(2, "os~us e on/um ī ō ō | ī ī ōs ōrum īs īs"),
  Pelion: createModel(2, "on~um on on ī ō ō | a a a ōrum īs īs"),
  Orpheus: createModel(2, "eus eu eum/ea eī/eos eō eō | - - - - - -"),
};
