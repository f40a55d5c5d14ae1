import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ReviewCard } from "../../database/user/reviewCards";
import { groupBy } from "../../domain/collections";
import { parseEntryId } from "../../domain/entryId";
import { useFormatters } from "../../hooks/formatters";
import { SessionSummary } from "../navigation/SessionSummary";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScreenSection } from "../ui/Section";
import { EmptySession, SkippedNote } from "./EmptySession";

export function ReviewSummary({
  cards,
  skippedCount,
}: {
  cards: ReviewCard[];
  skippedCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInterval } = useFormatters();
  if (cards.length === 0) {
    return <EmptySession skippedCount={skippedCount} />;
  }
  const rememberedCount = cards.filter(({ reps }) => reps > 0).length;
  const cardsByDue = groupBy(
    [...cards].sort((left, right) => left.interval - right.interval),
    ({ due }) => due
  );
  return (
    <SessionSummary
      correctCount={rememberedCount}
      totalCount={cards.length}
      title={t("review.finished")}
      subtitle={t("review.remembered", { count: rememberedCount })}
    >
      <SkippedNote skippedCount={skippedCount} />
      <ScreenSection title={t("review.nextReviews")}>
        <RowGroup>
          {Array.from(cardsByDue, ([due, dueCards]) => (
            <Row
              key={due}
              title={`${formatDate(due, "PPP")} · ${formatInterval(dueCards[0].interval)}`}
              subtitle={dueCards.map(({ entryId }) => parseEntryId(entryId).headword).join(", ")}
            />
          ))}
        </RowGroup>
      </ScreenSection>
    </SessionSummary>
  );
}
