import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "../../contexts/profile";
import type { Pack } from "../../database/pack/pack";
import { isQuizPlayable } from "../../domain/quizSelection";
import { startQuiz } from "../../hooks/quiz";
import { useAddReviewCards } from "../../hooks/review";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";

type Props = { pack: Pack; domain: string; entryIds: string[] };

export function ListActions({ pack, domain, entryIds }: Props): ReactNode {
  const { t } = useTranslation();
  const { level } = useProfile();
  const addCards = useAddReviewCards();
  const { dictId, quizPools } = pack.metadata;
  return (
    <ButtonRow>
      <Button
        icon="addToReview"
        label={t("lists.addToReview", { count: entryIds.length })}
        isBusy={addCards.isPending}
        onPress={() => addCards.mutate(entryIds)}
      />
      {isQuizPlayable(quizPools, { domain }, level) && (
        <Button
          variant="secondary"
          label={t("tabs.quiz")}
          onPress={() => startQuiz(dictId, { domain })}
        />
      )}
    </ButtonRow>
  );
}
