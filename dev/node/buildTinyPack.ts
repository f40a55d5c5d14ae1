import { mkdtempSync } from "node:fs";
import path from "node:path";

import { buildPack } from "../../content/pack/buildPack";
import { getPackFile } from "../../content/paths";
import type { EntryDraft, QuizItemDraft } from "../../content/types";
import type { DictId } from "../../domain/dictionary";
import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import type { PackDescriptor } from "../../domain/packMetadata";

export type BuiltPack = PackDescriptor & { file: string };

export type TinyPackOptions = {
  dictId: DictId;
  version?: number;
  entries?: EntryDraft[];
  quizItems?: QuizItemDraft[];
};

/** An authored entry that the feed offers from level 1. */
export function createEntryDraft(id: string, overrides: Partial<EntryDraft> = {}): EntryDraft {
  return {
    id,
    domain: "general",
    minLevel: 1,
    sourceIds: [AUTHORED_SOURCE_ID],
    senses: [{ textByLevel: { 1: `Définition de ${id}.` } }],
    hasCompleteCard: true,
    ...overrides,
  };
}

export function createQuizItemDraft(
  entryId: string,
  overrides: Partial<QuizItemDraft> = {}
): QuizItemDraft {
  return {
    entryId,
    type: "synonyms",
    minLevel: 1,
    prompt: `Question sur ${entryId} ?`,
    choices: ["juste", "faux", "inexact", "erroné"],
    answer: 0,
    explanation: "Explication.",
    ...overrides,
  };
}

/** Builds a pack in a new subdirectory of `parentDirectory`, which must exist. */
export async function buildTinyPack(
  parentDirectory: string,
  options: TinyPackOptions
): Promise<BuiltPack> {
  const { dictId, version = 1, quizItems = [] } = options;
  const { entries = [createEntryDraft(`${dictId}:alpha`)] } = options;
  const outputDirectory = mkdtempSync(path.join(parentDirectory, `${dictId}-`));
  const content = { entries, sources: [], createQuizItems: () => quizItems };
  const descriptor = await buildPack(
    { dictId, version, dataset: "base", content, hasExternalEntry: () => true },
    outputDirectory
  );
  return { ...descriptor, file: getPackFile(outputDirectory, dictId) };
}
