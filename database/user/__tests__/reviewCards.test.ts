import { addDays } from "date-fns/addDays";

import {
  addReviewCards,
  deleteReviewCards,
  findReviewCard,
  gradeReviewCard,
  insertReviewCards,
} from "../reviewCards";
import { createTestProfile } from "./testDatabase";

const ENTRY_ID = "french:aller";

async function createCard() {
  const { scope } = await createTestProfile();
  await addReviewCards(scope, [ENTRY_ID]);
  return scope;
}

it("saves the schedule of each grade", async () => {
  const scope = await createCard();
  await gradeReviewCard(scope, ENTRY_ID, 4);
  await gradeReviewCard({ ...scope, now: addDays(scope.now, 1) }, ENTRY_ID, 5);
  expect(await findReviewCard(scope, ENTRY_ID)).toMatchObject({
    reps: 2,
    interval: 6,
    ease: 2.6,
    due: "2027-03-17",
    lastGrade: 5,
  });
});

it.each([0, 5] as const)("applies grade %d once after a double tap", async (grade) => {
  const scope = await createCard();
  const gradedCard = await gradeReviewCard(scope, ENTRY_ID, grade);
  await gradeReviewCard(scope, ENTRY_ID, grade);
  expect(await findReviewCard(scope, ENTRY_ID)).toEqual(gradedCard);
});

it("keeps the schedule of a card that is added again", async () => {
  const scope = await createCard();
  const gradedCard = await gradeReviewCard(scope, ENTRY_ID, 4);
  expect(await addReviewCards(scope, [ENTRY_ID, "latin:rosa", "latin:rosa"])).toEqual([
    "latin:rosa",
  ]);
  expect(await findReviewCard(scope, ENTRY_ID)).toEqual(gradedCard);
});

it("does not grade a removed card", async () => {
  const scope = await createCard();
  await deleteReviewCards(scope, [ENTRY_ID]);
  expect(await gradeReviewCard(scope, ENTRY_ID, 4)).toBeNull();
});

it("stores a card exactly as given, so that a removal can be undone", async () => {
  const { scope } = await createTestProfile();
  const card = {
    entryId: ENTRY_ID,
    addedAt: "2026-01-01T00:00:00.000Z",
    reps: 3,
    interval: 15,
    ease: 2.36,
    due: "2027-03-20",
    lastGrade: 3,
  } as const;
  await insertReviewCards(scope, [ENTRY_ID], card);
  expect(await findReviewCard(scope, ENTRY_ID)).toEqual(card);
});
