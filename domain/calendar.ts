import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

import { splitIntoChunks } from "./collections";
import { getLocalDate, type LocalDate } from "./localDate";

export type CalendarMonth = {
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** Whole weeks, Monday first, so the first and last can hold dates of other months. */
  weeks: LocalDate[][];
};

const DAYS_PER_WEEK = 7;

export function createCalendarMonth(today: LocalDate, monthOffset: number): CalendarMonth {
  const start = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const end = endOfMonth(start);
  const days = eachDayOfInterval({ start: startOfISOWeek(start), end: endOfISOWeek(end) });
  return {
    firstDate: getLocalDate(start),
    lastDate: getLocalDate(end),
    weeks: splitIntoChunks(days.map(getLocalDate), DAYS_PER_WEEK),
  };
}
