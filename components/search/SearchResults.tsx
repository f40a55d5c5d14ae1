import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import type { DictId } from "../../domain/dictionary";
import { useOpenSearchResult, useSearch } from "../../hooks/search";
import { PackQueryView } from "../dictionaries/PackQueryView";
import { AppText } from "../ui/AppText";
import { ScreenContent } from "../ui/Screen";
import { ScreenSection } from "../ui/Section";
import { InlineStateMessage } from "../ui/StateMessage";
import { OtherDictionaryMatches } from "./OtherDictionaryMatches";
import { ResultRows } from "./ResultRows";

/** With suggestions below it, the message is one line, so that they stay above the keyboard. */
function NoResult({ hasSuggestions }: { hasSuggestions: boolean }): ReactNode {
  const { t } = useTranslation();
  const message = t("search.noResult");
  return hasSuggestions ? (
    <AppText color="textMuted" align="center">
      {message}
    </AppText>
  ) : (
    <InlineStateMessage icon="search" title={message} message={t("search.noResultHint")} />
  );
}

export function SearchResults({ dictId, query }: { dictId: DictId; query: string }): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useSearch(dictId, query);
  const openResult = useOpenSearchResult();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <PackQueryView dictId={dictId} query={searchQuery}>
      {({ results, suggestions, otherMatches }) => (
        <ScreenContent ref={scrollRef}>
          <OtherDictionaryMatches matches={otherMatches} onOpen={openResult} />
          {results.length > 0 ? (
            <ResultRows results={results} />
          ) : (
            <NoResult hasSuggestions={suggestions.length > 0} />
          )}
          {suggestions.length > 0 && (
            <ScreenSection title={t("search.suggestions")}>
              <ResultRows results={suggestions} />
            </ScreenSection>
          )}
        </ScreenContent>
      )}
    </PackQueryView>
  );
}
