import { restoreTimeZone, setTimeZone } from "../../dev/node/timeZone";
import { addLocalDays, countDaysBetween, getLocalDate } from "../localDate";

afterEach(restoreTimeZone);

it.each([
  ["Europe/Paris", "2027-07-01T01:00+02:00"],
  ["Pacific/Kiritimati", "2027-07-01T01:00+14:00"],
  ["Pacific/Tahiti", "2027-07-01T23:59-10:00"],
])("uses the local date, not the UTC date, in %s at %s", (timeZone, instant) => {
  setTimeZone(timeZone);
  expect(getLocalDate(new Date(instant))).toBe("2027-07-01");
});

it.each([
  ["23-hour day", "Europe/Paris", "2027-03-27", "2027-03-29"],
  ["25-hour day", "Europe/Paris", "2027-10-30", "2027-11-01"],
  ["day without midnight", "America/Santiago", "2024-09-08", "2024-09-10"],
])("counts a %s as one day", (_, timeZone, earlierDate, laterDate) => {
  setTimeZone(timeZone);
  expect(addLocalDays(earlierDate, 2)).toBe(laterDate);
  expect(addLocalDays(laterDate, -2)).toBe(earlierDate);
  expect(countDaysBetween(earlierDate, laterDate)).toBe(2);
});
