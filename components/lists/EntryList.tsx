import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Pack } from "../../database/pack/pack";
import { RULINGS_LIST_ID } from "../../domain/law/extras";
import { useLanguage } from "../../hooks/formatters";
import { useEntryList } from "../../hooks/lists";
import { PackQueryView } from "../dictionaries/PackQueryView";
import { EntryRow } from "../entry/EntryRow";
import { RulingFilters } from "../law/RulingFilters";
import { GroupedList } from "../ui/GroupedList";
import { ScreenTitle } from "../ui/ScreenTitle";
import { InlineStateMessage } from "../ui/StateMessage";
import { ListActions } from "./ListActions";
import { filterEntries, type ListFilter, type ListFilterProps } from "./listFilter";

const FILTERS_BY_LIST_ID: Record<string, ComponentType<ListFilterProps>> = {
  [RULINGS_LIST_ID]: RulingFilters,
};

export function EntryList({ pack, listId }: { pack: Pack; listId: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dictId, lists } = pack.metadata;
  const listQuery = useEntryList(dictId, listId);
  const [filter, setFilter] = useState<ListFilter>({});
  const Filters = FILTERS_BY_LIST_ID[listId];
  const visibleEntries = filterEntries(listQuery.data ?? [], filter);

  return (
    <PackQueryView dictId={dictId} query={listQuery}>
      {(entries) => (
        <GroupedList
          items={visibleEntries}
          renderRow={({ entryId }) => <EntryRow entryId={entryId} />}
          header={
            <View style={styles.header}>
              <ScreenTitle text={lists.find(({ id }) => id === listId)?.title[language] ?? ""} />
              {Filters && (
                <Filters lists={lists} entries={entries} filter={filter} onChange={setFilter} />
              )}
              {visibleEntries.length > 0 ? (
                <ListActions
                  pack={pack}
                  domain={filter.domain ?? listId}
                  entryIds={visibleEntries.map(({ entryId }) => entryId)}
                />
              ) : (
                <InlineStateMessage
                  icon="search"
                  message={t("search.noResult")}
                  action={
                    Filters && { label: t("lists.clearFilters"), onPress: () => setFilter({}) }
                  }
                />
              )}
            </View>
          }
        />
      )}
    </PackQueryView>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.md } });
