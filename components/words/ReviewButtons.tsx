import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { WordFilter } from "../../database/user/wordLists";
import { pushRoute } from "../../hooks/navigation";
import { useWordCount } from "../../hooks/wordLists";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { ScreenFooter } from "../ui/Screen";

export function ReviewButtons({ filter }: { filter: WordFilter }): ReactNode {
  const { t } = useTranslation();
  const listCount = useWordCount(filter);
  const dueCount = useWordCount({ ...filter, list: "due" });
  if (listCount + dueCount === 0) {
    return null;
  }
  return (
    <ScreenFooter>
      <ButtonRow>
        {listCount > 0 && (
          <Button
            variant={dueCount > 0 ? "secondary" : "primary"}
            label={t("review.practice")}
            isCompact
            onPress={() => pushRoute({ pathname: "/practice", params: filter })}
          />
        )}
        {dueCount > 0 && (
          <Button
            label={t("review.start", { count: dueCount })}
            isCompact
            onPress={() => pushRoute({ pathname: "/review", params: { dictId: filter.dictId } })}
          />
        )}
      </ButtonRow>
    </ScreenFooter>
  );
}
