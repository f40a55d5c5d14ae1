import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isVerbMorph } from "../../domain/formAnalyses";
import type { SearchResult } from "../../domain/search/types";
import { useDescribeMorphs } from "../../hooks/morphology";
import { EntryRow } from "../entry/EntryRow";

type Props = { result: SearchResult; onOpen: (result: SearchResult) => void };

/** Says why a result matches when its headword does not show it. */
function useMatchNote({ headword, formOf, alias }: SearchResult): string | undefined {
  const { t } = useTranslation();
  const describeMorphs = useDescribeMorphs();
  if (formOf) {
    const label = t(formOf.morphs.some(isVerbMorph) ? "search.formOfVerb" : "search.formOf", {
      headword,
    });
    return [label, describeMorphs(formOf.morphs)].filter(Boolean).join(" · ");
  }
  return alias && t(`search.aliases.${alias.kind}`, { text: alias.text });
}

export function SearchResultRow({ result, onOpen }: Props): ReactNode {
  const note = useMatchNote(result);
  return (
    <EntryRow
      entryId={result.entryId}
      summary={result.summary}
      note={note}
      onPress={() => onOpen(result)}
    />
  );
}
