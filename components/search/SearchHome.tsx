import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Pack } from "../../database/pack/pack";
import { useLanguage } from "../../hooks/formatters";
import { pushRoute } from "../../hooks/navigation";
import { useClearRecentSearches, useOpenSearchResult, useRecentSearches } from "../../hooks/search";
import { EntryRow } from "../entry/EntryRow";
import { Footnote } from "../ui/Footnote";
import { QueryView } from "../ui/QueryView";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScreenContent } from "../ui/Screen";
import { ScreenSection } from "../ui/Section";
import { InlineStateMessage } from "../ui/StateMessage";
import { TextButton } from "../ui/TextButton";

function RecentSearches({ pack, entryIds }: { pack: Pack; entryIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const openResult = useOpenSearchResult();
  const clearSearches = useClearRecentSearches();
  return (
    <ScreenSection title={t("search.recent")}>
      <RowGroup>
        {entryIds.map((entryId) => (
          <EntryRow key={entryId} entryId={entryId} onPress={() => openResult({ entryId })} />
        ))}
      </RowGroup>
      <TextButton
        label={t("search.clearRecent")}
        onPress={() => clearSearches.mutate(pack.metadata.dictId)}
      />
    </ScreenSection>
  );
}

function BrowsableLists({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dictId, lists } = pack.metadata;
  return (
    <ScreenSection title={t("lists.browse")}>
      <RowGroup>
        {lists.map(({ id, title, count }) => (
          <Row
            key={id}
            title={title[language]}
            subtitle={t("lists.entryCount", { count })}
            onPress={() => pushRoute({ pathname: "/list", params: { dictId, listId: id } })}
          />
        ))}
      </RowGroup>
    </ScreenSection>
  );
}

/** What Search shows while its query is empty. */
export function SearchHome({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const { dictId, lists } = pack.metadata;
  const recentQuery = useRecentSearches(dictId);
  const hint = t(`search.hints.${dictId}`);
  return (
    <QueryView query={recentQuery}>
      {(entryIds) => (
        <ScreenContent>
          {entryIds.length > 0 && <RecentSearches pack={pack} entryIds={entryIds} />}
          {lists.length > 0 && <BrowsableLists pack={pack} />}
          {entryIds.length + lists.length > 0 ? (
            <Footnote>{hint}</Footnote>
          ) : (
            <InlineStateMessage icon="search" message={hint} />
          )}
        </ScreenContent>
      )}
    </QueryView>
  );
}
