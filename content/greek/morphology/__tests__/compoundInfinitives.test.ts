import { conjugateVerb } from "../conjugateVerb";

it.each([
  ["προσ + τίθημι, θήσω, ἔθηκα", "προσθέσθαι"],
  ["ἀπο + δίδωμι, δώσω, ἔδωκα", "ἀποδόσθαι"],
])("keeps the accent of the middle aorist infinitive of %s on the verb", (parts, form) => {
  expect(conjugateVerb({ parts, hasMiddle: true }).flat()).toContainEqual({
    form,
    morph: "infinitive aorist middle",
  });
});
