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

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  // Date.parse reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}
