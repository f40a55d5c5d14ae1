import { restoreTimeZone, setTimeZone } from "../../dev/node/timeZone";
import { createCalendarMonth } from "../calendar";

afterEach(restoreTimeZone);

it.each([
  ["2027-03-31", -1, "2027-02-01", "2027-02-28"],
  ["2028-02-10", 0, "2028-02-01", "2028-02-29"],
  ["2027-01-01", -1, "2026-12-01", "2026-12-31"],
])("finds the month of %s at offset %d", (today, monthOffset, firstDate, lastDate) => {
  expect(createCalendarMonth(today, monthOffset)).toMatchObject({ firstDate, lastDate });
});

it("starts each week on Monday", () => {
  expect(createCalendarMonth("2027-01-08", 0).weeks.map(([date]) => date)).toEqual([
    "2026-12-28",
    "2027-01-04",
    "2027-01-11",
    "2027-01-18",
    "2027-01-25",
  ]);
});

it.each([
  ["Europe/Paris", "2027-03-15", 35],
  ["Europe/Paris", "2027-10-15", 35],
  ["America/Santiago", "2024-09-15", 42],
])(
  "lists each date once across the daylight-saving change of %s near %s",
  (timeZone, today, dateCount) => {
    setTimeZone(timeZone);
    const dates = createCalendarMonth(today, 0).weeks.flat();
    expect(dates).toHaveLength(dateCount);
    expect(new Set(dates).size).toBe(dateCount);
  }
);
