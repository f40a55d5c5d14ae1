import fc from "fast-check";

import type { Gender } from "../../../classical/grammar";
import { findAccentIndex, hasLongUltima, listNuclei, placeAccent, removeAccents } from "../accents";
import { inflectWord, type Lemma } from "../inflectWord";

function formatRow(lemma: Lemma, morphPattern = /./) {
  return inflectWord(lemma)
    .flat()
    .filter(({ morph }) => morphPattern.test(morph))
    .map(({ form }) => form)
    .join(" ");
}

function createLemma(parts: string, gender?: Gender): Lemma {
  const headword = parts.replace(/,.*|_/g, "");
  return { headword, partOfSpeech: gender ? "noun" : "adjective", gender, morphology: { parts } };
}

it.each<[string, Gender, string]>([
  [
    "ἄνθρωπος, ἀνθρώπου",
    "masculine",
    "ἄνθρωπος ἄνθρωπε ἄνθρωπον ἀνθρώπου ἀνθρώπῳ ἄνθρωποι ἄνθρωποι ἀνθρώπους ἀνθρώπων ἀνθρώποις",
  ],
  ["ὁδός, ὁδοῦ", "feminine", "ὁδός ὁδέ ὁδόν ὁδοῦ ὁδῷ ὁδοί ὁδοί ὁδούς ὁδῶν ὁδοῖς"],
  ["δῶρον, δώρου", "neuter", "δῶρον δῶρον δῶρον δώρου δώρῳ δῶρα δῶρα δῶρα δώρων δώροις"],
  ["χώρα, χώρας", "feminine", "χώρα χώρα χώραν χώρας χώρᾳ χῶραι χῶραι χώρας χωρῶν χώραις"],
  [
    "μοῦσα, μούσης",
    "feminine",
    "μοῦσα μοῦσα μοῦσαν μούσης μούσῃ μοῦσαι μοῦσαι μούσας μουσῶν μούσαις",
  ],
  [
    "πολί_της, πολί_του",
    "masculine",
    "πολίτης πολῖτα πολίτην πολίτου πολίτῃ πολῖται πολῖται πολίτας πολιτῶν πολίταις",
  ],
  ["γένος, γένους", "neuter", "γένος γένος γένος γένους γένει γένη γένη γένη γενῶν γένεσι γένεσιν"],
  [
    "πόλις, πόλεως",
    "feminine",
    "πόλις πόλι πόλιν πόλεως πόλει πόλεις πόλεις πόλεις πόλεων πόλεσι πόλεσιν",
  ],
  ["νύξ, νυκτός", "feminine", "νύξ νύξ νύκτα νυκτός νυκτί νύκτες νύκτες νύκτας νυκτῶν νυξί νυξίν"],
  [
    "λέων, λέοντος",
    "masculine",
    "λέων λέον λέοντα λέοντος λέοντι λέοντες λέοντες λέοντας λεόντων λέουσι λέουσιν",
  ],
  [
    "ἰχθύς, ἰχθύος",
    "masculine",
    "ἰχθύς ἰχθύ ἰχθύν ἰχθύος ἰχθύϊ ἰχθύες ἰχθύες ἰχθῦς ἰχθύας ἰχθύων ἰχθύσι ἰχθύσιν",
  ],
])("declines the noun %s", (parts, gender, expectedRow) => {
  expect(formatRow(createLemma(parts, gender))).toBe(expectedRow);
});

it.each([
  ["δίκαιος, δικαία, δίκαιον", /^(nominative|genitive) feminine/, "δικαία δικαίας δίκαιαι δικαίων"],
  ["ἀληθής, ἀληθές", /accusative .* singular/, "ἀληθῆ ἀληθῆ ἀληθές"],
  ["ἡδύς, ἡδεῖα, ἡδύ", /genitive .* plural/, "ἡδέων ἡδειῶν ἡδέων"],
  ["μέλας, μέλαινα, μέλαν, μέλανος", /dative .* singular/, "μέλανι μελαίνῃ μέλανι"],
  ["πολύς, πολλή, πολύ", /accusative .* singular/, "πολύν πολλήν πολύ"],
])("declines the adjective %s", (parts, morphPattern, expectedRow) => {
  expect(formatRow(createLemma(parts), morphPattern)).toBe(expectedRow);
});

it("accents the neuter of a comparative in -ων recessively", () => {
  const lemma: Lemma = {
    headword: "καλός",
    partOfSpeech: "adjective",
    morphology: { comparative: "καλλί_ων" },
  };
  expect(formatRow(lemma, /comparative nominative neuter singular/)).toBe("κάλλιον");
});

it("keeps a form out of the table when its accent depends on an unmarked length", () => {
  const lemma: Lemma = {
    headword: "νίκη",
    partOfSpeech: "noun",
    gender: "feminine",
    principalParts: "νίκης",
  };
  expect(formatRow(lemma, /plural/)).toBe("νίκας νικῶν νίκαις");
});

it("generates nothing from a genitive that no declension reproduces", () => {
  expect(
    inflectWord({
      headword: "λόγος",
      partOfSpeech: "noun",
      gender: "masculine",
      principalParts: "λογοῦ",
    })
  ).toEqual([]);
});

it("places one accent, within the syllables that the ultima allows", () => {
  const syllables = fc.array(fc.constantFrom("λο", "τε", "μη", "ρω", "που", "ται"), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(syllables, fc.nat(6), (parts, preferredIndex) => {
      const word = parts.join("");
      const accentedWord = placeAccent(word, preferredIndex);
      expect(removeAccents(accentedWord)).toBe(word);
      expect(accentedWord).toHaveLength(word.length + 1);
      expect(listNuclei(word).length - findAccentIndex(accentedWord)).toBeLessThanOrEqual(
        hasLongUltima(word) ? 2 : 3
      );
    }),
    { seed: 1 }
  );
});
