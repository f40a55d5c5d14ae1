import { type InflectionModel, parseCases, parseGenders } from "./endingTable";

function createModel(masculine: string, feminine: string, neuter: string): InflectionModel {
  return { endings: parseGenders({ masculine, feminine, neuter }) };
}

/** The relative, interrogative and indefinite pronouns differ only in these three endings. */
function createQuiModel(masculine: string, feminine: string, neuter: string): InflectionModel {
  return createModel(
    `${masculine} - quem cujus~quojus cui~quoi quō | quī - quōs quōrum quibus quibus`,
    `${feminine} - quam cujus cui quā | quae - quās quārum quibus quibus`,
    `${neuter} - ${neuter} cujus cui quō | ${feminine} - ${feminine} quōrum quibus quibus`
  );
}

export const PRONOUN_MODELS = {
  ego: { endings: parseCases("ego - mē meī mihi~mī mē | - - - - - -") },
  tu: { endings: parseCases("tū tū tē tuī tibi tē | - - - - - -") },
  nos: { endings: parseCases("- - - - - - | nōs - nōs nostrum/nostrī nōbīs nōbīs") },
  vos: { endings: parseCases("- - - - - - | vōs vōs vōs vestrum/vestrī vōbīs vōbīs") },
  se: { endings: parseCases("- - sē~sēsē suī sibi sē | - - sē suī sibi sē") },
  nemo: { endings: parseCases("nēmō - nēminem nūllīus~nēminis nēminī nūllō~nēmine | - - - - - -") },
  is: createModel(
    "is - eum ejus eī eō | eī/iī - eōs eōrum eīs/iīs eīs/iīs",
    "ea - eam ejus eī eā | eae - eās eārum eīs/iīs eīs/iīs",
    "id - id ejus eī eō | ea - ea eōrum eīs/iīs eīs/iīs"
  ),
  idem: createModel(
    "īdem - eundem~eumdem ejusdem eīdem eōdem | eīdem/iīdem - eōsdem eōrundem eīsdem/iīsdem~īsdem eīsdem/iīsdem",
    "eadem - eandem~eamdem ejusdem eīdem eādem | eaedem - eāsdem eārundem eīsdem/iīsdem eīsdem/iīsdem",
    "idem - idem ejusdem eīdem eōdem | eadem - eadem eōrundem eīsdem/iīsdem eīsdem/iīsdem"
  ),
  hic: createModel(
    "hic - hunc hujus~hujusce huic hōc | hī - hōs~hōsce hōrum hīs~hīsce hīs",
    "haec - hanc hujus huic hāc | hae - hās~hāsce hārum hīs hīs",
    "hoc - hoc hujus huic hōc | haec - haec hōrum hīs hīs"
  ),
  ille: createModel(
    "e - um īus ī ō | ī - ōs ōrum īs īs",
    "a - am īus ī ā | ae - ās ārum īs īs",
    "ud - ud īus ī ō | a - a ōrum īs īs"
  ),
  alius: createModel(
    "ius - ium terīus iī iō | iī - iōs iōrum iīs iīs",
    "ia - iam terīus iī iā | iae - iās iārum iīs iīs",
    "iud - iud terīus iī iō | ia - ia iōrum iīs iīs"
  ),
  qui: createQuiModel("quī", "quae", "quod"),
  quis: createQuiModel("quis", "quae", "quid"),
  quisque: createQuiModel("quis", "quae", "quid/quod~quic"),
  quidam: createQuiModel("quī", "quae", "quid/quod"),
  aliqui: createQuiModel("quī", "qua", "quod"),
  aliquis: createQuiModel("quis", "qua", "quid/quod"),
  quisquam: createModel(
    "quis - quem cujus cui quō | - - - - - -",
    "quis - quem cujus cui quō | - - - - - -",
    "quid/quic - quid/quic cujus cui quō | - - - - - -"
  ),
  quisquis: createModel(
    "quisquis - - - - quōquō | - - - - - -",
    "quisquis - - - - quāquā | - - - - - -",
    "quidquid/quicquid - quidquid/quicquid - - quōquō | - - - - - -"
  ),
  unusquisque: createModel(
    "usquisque - umquemque īuscujusque īcuique ōquōque | - - - - - -",
    "aquaeque - amquamque īuscujusque īcuique āquāque | - - - - - -",
    "umquidque/umquodque - umquidque/umquodque īuscujusque īcuique ōquōque | - - - - - -"
  ),
};
