import fc from "fast-check";

import { DICT_IDS, type DictId } from "../../../domain/dictionary";
import { listEntries } from "../entries";
import { listForms } from "../forms";
import { listMatches } from "../matches";
import { MAX_SEARCH_RESULTS } from "../schema";
import { searchEntries } from "../search";
import { openBasePack, searchHeadwords, suggestHeadwords } from "./testPacks";

it.each<[DictId, string, string]>([
  ["french", "e\u0301cole", "école"],
  ["french", "« maison »,", "maison"],
  ["french", "mai\u00ADson", "maison"],
  ["french", "arc\u2011en\u2011ciel", "arc-en-ciel"],
  ["french", "YEUX", "œil"],
  ["latin", "ROSÆ", "rosa"],
  ["latin", "POPVLVS", "populus"],
  ["latin", "rosamque", "rosa"],
  ["greek", "ΛΟΓΟΣ", "λόγος"],
  ["greek", "λ\u1F79γος", "λόγος"],
  ["greek", "psyche", "ψυχή"],
  ["law", "prefet", "préfet"],
  ["law", "le droit administratif", "droit administratif"],
  ["law", "collectivite terr", "collectivité territoriale"],
  ["law", "arrêt Blanco", "Blanco"],
  ["law", "dsp", "délégation de service public"],
  ["geography", "cote d'ivoire", "Côte d’Ivoire"],
  ["geography", "la France", "France"],
  ["geography", "etats unis", "États-Unis"],
  ["geography", "Ceylan", "Sri Lanka"],
  ["geography", "ivoirien", "Côte d’Ivoire"],
  ["ai", "backpropagation", "rétropropagation"],
  ["ai", "RBM", "machine de Boltzmann restreinte"],
  ["ai", "neural turing", "machine de Turing neuronale"],
])("%s: ranks first for %j the entry %s", async (dictId, query, expectedHeadword) => {
  const [headword] = await searchHeadwords(await openBasePack(dictId), query);
  expect(headword).toBe(expectedHeadword);
});

it.each<[DictId, string, string]>([
  ["french", "miason", "maison"],
  ["french", "éfémaire", "éphémère"],
  ["latin", "poppulus", "populus"],
  ["greek", "ανθροπος", "ἄνθρωπος"],
  ["law", "préffet", "préfet"],
  ["geography", "Birmannie", "Birmanie"],
  ["ai", "retropropagasion", "rétropropagation"],
])("%s: suggests for %j the entry %s", async (dictId, query, expectedHeadword) => {
  expect(await suggestHeadwords(await openBasePack(dictId), query)).toContain(expectedHeadword);
});

describe.each(DICT_IDS)("%s", (dictId) => {
  it("answers any string with at most a page of distinct entries", async () => {
    const pack = await openBasePack(dictId);
    const queryArbitrary = fc.oneof(
      fc.string({ unit: "binary", maxLength: 150, size: "max" }),
      fc.string({ unit: fc.constantFrom(..."aeslαος’'\"%_- \0\u0301🙂", "\uD83D"), maxLength: 6 })
    );
    await fc.assert(
      fc.asyncProperty(queryArbitrary, async (query) => {
        const { results } = await searchEntries(pack, query, 7);
        expect(results.length).toBeLessThanOrEqual(MAX_SEARCH_RESULTS);
        expect(new Set(results.map(({ entryId }) => entryId)).size).toBe(results.length);
      }),
      { seed: 1, numRuns: 300 }
    );
  });

  it("finds an entry by its headword and by each of its forms", async () => {
    const pack = await openBasePack(dictId);
    const offsetArbitrary = fc.nat((pack.metadata.counts.entries ?? 0) - 1);
    await fc.assert(
      fc.asyncProperty(offsetArbitrary, async (offset) => {
        for (const { id, headword } of await listEntries(pack, offset, 1)) {
          const forms = await listForms(pack, id);
          for (const query of new Set([headword, ...forms.map(({ form }) => form)])) {
            const matches = await listMatches(pack, query, 7);
            const isFound = matches.some((match) => match.entryId === id && !match.isPrefixMatch);
            expect({ id, query, isFound }).toEqual({ id, query, isFound: true });
          }
        }
      }),
      { seed: 1, numRuns: 40 }
    );
  });
});
