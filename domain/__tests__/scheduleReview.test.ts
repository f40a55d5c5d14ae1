import fc from "fast-check";

import { countDaysBetween } from "../localDate";
import { createReviewSchedule, type Grade, GRADES, scheduleReview } from "../scheduleReview";

const TODAY = "2027-03-10";
const NEW_CARD = createReviewSchedule(TODAY);
const MATURE_CARD = { ...NEW_CARD, reps: 3, interval: 15 };

/** Grades a new card on each of its due dates, and returns every schedule. */
function applyGrades(grades: Grade[]) {
  let card = NEW_CARD;
  return grades.map((grade) => (card = scheduleReview(card, grade, card.due)));
}

it("acceptance check 6: grade 4 is due in 1 day, then in 6 days", () => {
  expect(applyGrades([4, 4]).map(({ due }) => due)).toEqual(["2027-03-11", "2027-03-17"]);
});

it.each([
  [2.5, 1.96],
  [1.5, 1.3],
])(
  "acceptance check 7: grade 1 resets interval 15 to 1 and ease %d to %d",
  (ease, expectedEase) => {
    expect(scheduleReview({ ...MATURE_CARD, ease }, 1, TODAY)).toEqual({
      reps: 0,
      interval: 1,
      ease: expectedEase,
      due: "2027-03-11",
      lastGrade: 1,
    });
  }
);

it.each<{ grades: Grade[]; intervals: number[] }>([
  { grades: [4, 4, 4, 4, 4], intervals: [1, 6, 15, 38, 95] },
  { grades: [5, 5, 5, 5, 5], intervals: [1, 6, 16, 45, 131] },
  { grades: [3, 3, 3, 3, 3], intervals: [1, 6, 13, 27, 52] },
  { grades: [4, 4, 2, 4, 4, 4], intervals: [1, 6, 1, 1, 6, 13] },
])("gives intervals $intervals for grades $grades", ({ grades, intervals }) => {
  expect(applyGrades(grades).map(({ interval }) => interval)).toEqual(intervals);
});

it("changes the ease by the SM-2 step of each grade", () => {
  expect(GRADES.map((grade) => scheduleReview(NEW_CARD, grade, TODAY).ease)).toEqual([
    1.7, 1.96, 2.18, 2.36, 2.5, 2.6,
  ]);
});

it("rounds an exact half up, despite floating-point error", () => {
  expect(scheduleReview({ ...MATURE_CARD, interval: 25, ease: 2.3 }, 4, TODAY).interval).toBe(58);
});

it("keeps the due date within four-digit years", () => {
  expect(scheduleReview({ ...MATURE_CARD, interval: 1e9 }, 5, TODAY).due).toBe("9999-12-31");
});

describe("for any sequence of grades", () => {
  const gradeLists = fc.array(fc.constantFrom(...GRADES, 3, 4, 5, 3, 4, 5), {
    maxLength: 12,
    size: "max",
  });

  it("matches SM-2 computed in integer hundredths", () => {
    fc.assert(
      fc.property(gradeLists, (grades) => {
        let [reps, interval, ease] = [0, 0, 250];
        const expected = grades.map((grade) => {
          reps = grade < 3 ? 0 : reps + 1;
          interval = [1, 1, 6][reps] ?? Math.floor((interval * ease + 50) / 100);
          ease = Math.max(130, ease + 10 - (5 - grade) * (8 + (5 - grade) * 2));
          return { reps, interval, ease: ease / 100 };
        });
        expect(applyGrades(grades)).toMatchObject(expected);
      }),
      { seed: 1, numRuns: 1000 }
    );
  });

  it("is due `interval` days after each review", () => {
    fc.assert(
      fc.property(gradeLists, (grades) => {
        applyGrades(grades).forEach(({ due, interval }, index, cards) => {
          expect(countDaysBetween(cards[index - 1]?.due ?? TODAY, due)).toBe(interval);
        });
      }),
      { seed: 1 }
    );
  });
});
