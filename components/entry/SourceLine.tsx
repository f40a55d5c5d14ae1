import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AUTHORED_SOURCE_ID, isAuthored } from "../../domain/entry";
import { useLanguage } from "../../hooks/formatters";
import { useInstalledPacks } from "../../hooks/packData";
import { Footnote } from "../ui/Footnote";
import type { EntryProps } from "./entryProps";

export function SourceLine({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sources = [], notice } = useInstalledPacks()[entry.dictId]?.metadata ?? {};
  const credits = new Set(
    sources
      .filter(({ id }) => id !== AUTHORED_SOURCE_ID && entry.sourceIds.includes(id))
      .map(({ title, license }) => `${title} (${license})`)
  );
  const sentences = [
    isAuthored(entry) && t("entry.authoredSource"),
    credits.size > 0 &&
      t("entry.sources", { count: credits.size, credits: [...credits].join(", ") }),
    notice?.[language],
  ];
  return <Footnote>{sentences.filter(Boolean).join(" ")}</Footnote>;
}
