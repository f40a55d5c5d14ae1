import { findMorphologyFault } from "../../words";
import { conjugatePresent, conjugateVerb, listPrincipalParts } from "../conjugateVerb";
import type { Morphology } from "../morphologySchema";

const REGULAR_PARTS = "λύ_ω, λύ_σω, ἔλυ_σα, λέλυκα, λέλυμαι, ἐλύθην";

function formatRow(morphology: Morphology, morphPattern: string) {
  return conjugateVerb(morphology)
    .flat()
    .filter(({ morph }) => morph.match(morphPattern))
    .map(({ form }) => form)
    .join(" ");
}

it.each([
  ["indicative aorist active", "ἔλυσα ἔλυσας ἔλυσε ἔλυσεν ἐλύσαμεν ἐλύσατε ἔλυσαν"],
  ["imperative present active", "λῦε λυέτω λύετε λυόντων"],
  ["optative aorist active third singular", "λύσειε λύσειεν λύσαι"],
  ["infinitive aorist", "λῦσαι λύσασθαι λυθῆναι"],
  ["infinitive perfect", "λελυκέναι λελύσθαι"],
  ["infinitive future", "λύσειν λύσεσθαι λυθήσεσθαι"],
  ["participle present active nominative .* singular", "λύων λύουσα λῦον"],
  ["participle aorist passive genitive .* plural", "λυθέντων λυθεισῶν λυθέντων"],
])("conjugates the %s of λύω", (morphPattern, expectedRow) => {
  expect(formatRow({ parts: REGULAR_PARTS, hasMiddle: true }, morphPattern)).toBe(expectedRow);
});

it.each([
  ["τι_μάω", "ἐτίμων ἐτίμας ἐτίμα ἐτιμῶμεν ἐτιμᾶτε ἐτίμων τιμᾶν"],
  ["ποιέω", "ἐποίουν ἐποίεις ἐποίει ἐποιοῦμεν ἐποιεῖτε ἐποίουν ποιεῖν"],
  ["δηλόω", "ἐδήλουν ἐδήλους ἐδήλου ἐδηλοῦμεν ἐδηλοῦτε ἐδήλουν δηλοῦν"],
  ["ζάω", "ἔζων ἔζης ἔζη ἐζῶμεν ἐζῆτε ἔζων ζῆν"],
  ["πλέω", "ἔπλεον ἔπλεις ἔπλει ἐπλέομεν ἐπλεῖτε ἔπλεον πλεῖν"],
  ["δειπνέω", "ἐδείπνουν ἐδείπνεις ἐδείπνει ἐδειπνοῦμεν ἐδειπνεῖτε ἐδείπνουν δειπνεῖν"],
])("contracts the imperfect and the infinitive of %s", (parts, expectedRow) => {
  expect(formatRow({ parts }, "imperfect|infinitive")).toBe(expectedRow);
});

it.each([
  [{ parts: "ἄγω" }, "ἦγον"],
  [{ parts: "οἰκέω" }, "ᾤκουν"],
  [{ parts: "ῥί_πτω" }, "ἔρριπτον"],
  [{ parts: "ἐκ + βάλλω" }, "ἐξέβαλλον"],
  [{ parts: "περι + βάλλω" }, "περιέβαλλον"],
  [{ parts: "παρα + ἔχω", imperfect: "εἶχον" }, "παρεῖχον"],
])("augments %j", (morphology, expectedForm) => {
  expect(formatRow(morphology, "imperfect active first singular")).toBe(expectedForm);
});

it.each([
  ["ὁράω, -, εἶδον (ἰδ)", "infinitive aorist", "ἰδεῖν"],
  ["γιγνώσκω, -, ἔγνων", "imperative aorist active second", "γνῶθι γνῶτε"],
  ["ἀπο + δίδωμι, -, ἔδωκα", "imperative aorist active second", "ἀπόδος ἀπόδοτε"],
  ["παρα + εἰμί", "indicative .* third singular", "πάρεστι πάρεστιν παρῆν"],
  ["προ + ἵημι", "indicative present active first singular", "προΐημι"],
  [
    "γράφω, -, -, -, γέγραμμαι",
    "indicative perfect",
    "γέγραμμαι γέγραψαι γέγραπται γεγράμμεθα γέγραφθε",
  ],
])("conjugates %s in the %s", (parts, morphPattern, expectedRow) => {
  expect(formatRow({ parts }, morphPattern)).toBe(expectedRow);
});

it("generates no voice that the principal parts do not state", () => {
  expect(formatRow({ parts: "μένω, μενῶ, ἔμεινα" }, "middle|passive")).toBe("");
});

it("conjugates only the present from a bare headword", () => {
  expect(new Set(conjugatePresent("προσβάλλω").map(({ morph }) => morph.split(" ")[1]))).toEqual(
    new Set(["present"])
  );
});

it("prints the principal parts of a compound with its preverb", () => {
  expect(listPrincipalParts("συν + βαίνω, βήσομαι, ἔβην")).toEqual([
    "συμβαίνω",
    "συμβήσομαι",
    "συνέβην",
  ]);
});

it.each([
  ["ὁράω, -, εἶδον", "cannot remove the augment of εἶδον"],
  ["ὁράω, ὄψις", "no future conjugation fits ὄψις"],
  ["ἀπ + ὁράω", "unknown preverb ἀπ"],
  ["λύ_ω", "do not start with headword=ὁράω"],
])("rejects parts=%s", (parts, expectedMessage) => {
  expect(
    findMorphologyFault({ headword: "ὁράω", partOfSpeech: "verb", morphology: { parts } })
  ).toContain(expectedMessage);
});
