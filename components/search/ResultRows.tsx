import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isVerbMorph } from "../../domain/formAnalyses";
import type { SearchResult } from "../../domain/search/types";
import { useDescribeMorphs } from "../../hooks/morphology";
import { useOpenSearchResult } from "../../hooks/search";
import { EntryRow } from "../entry/EntryRow";
import { RowGroup } from "../ui/RowGroup";

/** Memoized, because each keystroke would otherwise render the previous results once more. */
export const ResultRows = memo(function ResultRows({
  results,
}: {
  results: SearchResult[];
}): ReactNode {
  const { t } = useTranslation();
  const describeMorphs = useDescribeMorphs();
  const openResult = useOpenSearchResult();

  /** Says why a result matches when its headword does not show it. */
  function describeMatch({ headword, formOf, alias }: SearchResult): string | undefined {
    if (formOf) {
      const label = t(formOf.morphs.some(isVerbMorph) ? "search.formOfVerb" : "search.formOf", {
        headword,
      });
      return [label, describeMorphs(formOf.morphs)].filter(Boolean).join(" · ");
    }
    return alias && t(`search.aliases.${alias.kind}`, { text: alias.text });
  }

  return (
    <RowGroup>
      {results.map((result) => (
        <EntryRow
          key={result.entryId}
          entryId={result.entryId}
          summary={result.summary}
          note={describeMatch(result)}
          onPress={() => openResult(result)}
        />
      ))}
    </RowGroup>
  );
});
