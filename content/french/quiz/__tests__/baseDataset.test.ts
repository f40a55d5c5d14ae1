import { openBasePack } from "../../../../database/pack/__tests__/testPacks";
import type { Level } from "../../../../domain/level";
import { QUIZ_TYPES } from "../../../../domain/quizItem";
import { isQuizPlayable } from "../../../../domain/quizSelection";

async function listPlayableTypes(level: Level) {
  const { connection, metadata } = await openBasePack("french");
  await connection.closeAsync();
  return QUIZ_TYPES.french.filter((type) => isQuizPlayable(metadata.quizPools, { type }, level));
}

describe("base French quizzes", () => {
  it("plays every type at level 4", async () => {
    expect(await listPlayableTypes(4)).toEqual(QUIZ_TYPES.french);
  });

  it("plays at least four types at level 1", async () => {
    expect((await listPlayableTypes(1)).length).toBeGreaterThanOrEqual(4);
  });
});
