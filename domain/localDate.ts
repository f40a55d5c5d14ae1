import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A calendar date in the device's time zone, as yyyy-MM-dd. Dates sort as strings. */
export type LocalDate = string;

export function getLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the number of days since 1970-01-01. */
export function getDayNumber(date: LocalDate): number {
  // Date.parse reads a date without a time as UTC, where every day has the same length.
  return Date.parse(date) / millisecondsInDay;
}

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  return getDayNumber(laterDate) - getDayNumber(earlierDate);
}
