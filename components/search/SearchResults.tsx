import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import type { DictId } from "../../domain/dictionary";
import type { SearchResult } from "../../domain/search/types";
import { useOpenSearchResult, useSearch } from "../../hooks/search";
import { PackQueryView } from "../dictionaries/PackQueryView";
import { RowGroup } from "../ui/RowGroup";
import { ScreenContent } from "../ui/Screen";
import { ScreenSection } from "../ui/Section";
import { InlineStateMessage } from "../ui/StateMessage";
import { OtherDictionaryMatches } from "./OtherDictionaryMatches";
import { SearchResultRow } from "./SearchResultRow";

export function SearchResults({ dictId, query }: { dictId: DictId; query: string }): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useSearch(dictId, query);
  const openResult = useOpenSearchResult();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function renderRows(results: SearchResult[]): ReactNode {
    return (
      <RowGroup>
        {results.map((result) => (
          <SearchResultRow key={result.entryId} result={result} onOpen={openResult} />
        ))}
      </RowGroup>
    );
  }

  return (
    <PackQueryView dictId={dictId} query={searchQuery}>
      {({ results, suggestions, otherMatches }) => (
        <ScreenContent ref={scrollRef}>
          <OtherDictionaryMatches matches={otherMatches} onOpen={openResult} />
          {results.length > 0 ? (
            renderRows(results)
          ) : (
            <InlineStateMessage icon="search" message={t("search.noResult")} />
          )}
          {suggestions.length > 0 && (
            <ScreenSection title={t("search.suggestions")}>{renderRows(suggestions)}</ScreenSection>
          )}
        </ScreenContent>
      )}
    </PackQueryView>
  );
}
