import { TERM_COLLECTION } from "../termCollection";

export function createTerm(fields: Record<string, unknown> = {}) {
  return TERM_COLLECTION.schema.parse({
    headword: "couche",
    english: "layer",
    domain: "deep-learning",
    minLevel: 4,
    texts: "Un étage.\nUn groupe d'unités.\nUn module : il transforme.\nUne convention.\n",
    related: ["réseau de neurones"],
    ...fields,
  });
}
