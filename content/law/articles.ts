import { z } from "zod";

import { createKeySchema } from "../authored/fields";

const CODE_TITLES = {
  civ: "Code civil",
  pen: "Code pénal",
  cpc: "Code de procédure civile",
  cpp: "Code de procédure pénale",
  cja: "Code de justice administrative",
  const: "Constitution de 1958",
  ddhc: "Déclaration de 1789",
  com: "Code de commerce",
  trav: "Code du travail",
  conso: "Code de la consommation",
  cgi: "Code général des impôts",
  lpf: "Livre des procédures fiscales",
  crpa: "Code des relations entre le public et l’administration",
  cgct: "Code général des collectivités territoriales",
  cgppp: "Code général de la propriété des personnes publiques",
  ccp: "Code de la commande publique",
  coj: "Code de l’organisation judiciaire",
  cpce: "Code des procédures civiles d’exécution",
  cpi: "Code de la propriété intellectuelle",
  css: "Code de la sécurité sociale",
  tue: "Traité sur l’Union européenne",
  tfue: "Traité sur le fonctionnement de l’Union européenne",
  cedh: "Convention européenne des droits de l’homme",
  onu: "Charte des Nations unies",
  cvdt: "Convention de Vienne sur le droit des traités",
};

const articleNumberSchema = z
  .string()
  .regex(/^[LRD]?\d+(?:-\d+)*(?: [A-Z]| bis| ter)?$/, "expected a number such as 1240 or L521-2");

/** Expands "cja L521-2" to « Code de justice administrative, art. L. 521-2 ». */
export const articleSchema = z
  .string()
  .transform((reference): unknown => reference.split(/ (.*)/, 2))
  .pipe(z.tuple([createKeySchema(CODE_TITLES), articleNumberSchema]))
  .transform(
    ([code, number]) => `${CODE_TITLES[code]}, art.\u00A0${number.replace(/^[LRD]/, "$&.\u00A0")}`
  );
