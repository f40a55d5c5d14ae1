import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import type { LocalDate } from "../domain/localDate";
import type { Language } from "../locales/createI18n";

type Formatters = {
  /** `pattern` is a date-fns format string. */
  formatDate: (date: LocalDate, pattern: string) => string;
  formatSize: (sizeBytes: number) => string;
  formatInterval: (dayCount: number) => string;
};

const DATE_LOCALES = { fr, en: enGB };
const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365.25;

export function useLanguage(): Language {
  return useTranslation().i18n.language === "en" ? "en" : "fr";
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = DATE_LOCALES[useLanguage()];
  return {
    formatDate: (date, pattern) => format(parseISO(date), pattern, { locale }),
    formatSize: (sizeBytes) =>
      t("common.megabytes", { value: Math.ceil(sizeBytes / 100_000) / 10 }),
    formatInterval: (dayCount) => {
      if (dayCount >= 2 * DAYS_PER_YEAR) {
        return t("common.years", { count: Math.round(dayCount / DAYS_PER_YEAR) });
      }
      if (dayCount >= 3 * DAYS_PER_MONTH) {
        return t("common.months", { count: Math.round(dayCount / DAYS_PER_MONTH) });
      }
      return dayCount === 1 ? t("common.tomorrow") : t("common.days", { count: dayCount });
    },
  };
}
