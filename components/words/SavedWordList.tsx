import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { WordFilter } from "../../database/user/wordLists";
import { useRemoveFavourite } from "../../hooks/favourites";
import { useRemoveReviewCard } from "../../hooks/review";
import { useWords } from "../../hooks/wordLists";
import { GroupedList } from "../ui/GroupedList";
import { QueryView } from "../ui/QueryView";
import { StateMessage } from "../ui/StateMessage";
import { SavedWordRow } from "./SavedWordRow";

const PAGE_SIZE = 100;

const EMPTY_ICONS = { favourites: "star", learning: "addToReview", due: "checkCircle" } as const;

export function SavedWordList({ filter }: { filter: WordFilter }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const wordsQuery = useWords(filter, limit);
  const removeFavourite = useRemoveFavourite();
  const removeReviewCard = useRemoveReviewCard();
  const removeWord = filter.list === "favourites" ? removeFavourite : removeReviewCard;

  return (
    <QueryView query={wordsQuery}>
      {(words) =>
        words.length === 0 ? (
          <StateMessage
            icon={EMPTY_ICONS[filter.list]}
            message={t(`words.empty.${filter.list}`)}
            action={{ label: t("words.discover"), onPress: () => router.navigate("/") }}
          />
        ) : (
          <GroupedList
            items={words}
            renderRow={(word) => <SavedWordRow word={word} onRemove={removeWord.mutateAsync} />}
            onEndReached={() => words.length === limit && setLimit(limit * 2)}
          />
        )
      }
    </QueryView>
  );
}
