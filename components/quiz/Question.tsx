import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type ScrollView, View } from "react-native";

import { useServices } from "../../contexts/services";
import { isAnswerCorrect, type QuizQuestion } from "../../domain/quizQuestion";
import { useSaveQuizAttempt } from "../../hooks/quiz";
import { useSingleSubmission } from "../../hooks/singleSubmission";
import { Button } from "../ui/Button";
import { ScreenContent, ScreenFooter } from "../ui/Screen";
import { TapGuard } from "../ui/TapGuard";
import { AnswerFeedback } from "./AnswerFeedback";
import { ChoiceList } from "./ChoiceList";
import { Prompt } from "./Prompt";

type Props = { question: QuizQuestion; onContinue: (isCorrect: boolean) => void };

export function Question({ question, onContinue }: Props): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const submitAttempt = useSingleSubmission(useSaveQuizAttempt());
  const scrollRef = useRef<ScrollView>(null);
  const [pendingOrder, setPendingOrder] = useState<number[]>([]);
  const [answer, setAnswer] = useState<{ indexes: number[]; isCorrect: boolean }>();
  const { item } = question;
  const isOrdering = Array.isArray(item.answer);

  function submitAnswer(indexes: number[]): void {
    const isCorrect = isAnswerCorrect(item, indexes);
    submitAttempt({ item, isCorrect }, () => {
      setAnswer({ indexes, isCorrect });
      playHaptic(isCorrect ? "success" : "error");
      AccessibilityInfo.announceForAccessibility(t(isCorrect ? "quiz.correct" : "quiz.incorrect"));
    });
  }

  function toggleInOrder(index: number): void {
    setPendingOrder((order) =>
      order.includes(index) ? order.filter((other) => other !== index) : [...order, index]
    );
  }

  return (
    <>
      <ScreenContent ref={scrollRef}>
        <Prompt item={item} hint={isOrdering && !answer ? t("quiz.orderingHint") : undefined} />
        <TapGuard>
          <ChoiceList
            question={question}
            selectedIndexes={answer?.indexes ?? pendingOrder}
            isAnswered={answer !== undefined}
            onSelect={isOrdering ? toggleInOrder : (index) => submitAnswer([index])}
          />
        </TapGuard>
        {answer && (
          <View onLayout={() => scrollRef.current?.scrollToEnd()}>
            <AnswerFeedback item={item} isCorrect={answer.isCorrect} />
          </View>
        )}
      </ScreenContent>
      {answer && (
        <TapGuard>
          <ScreenFooter>
            <Button label={t("quiz.continue")} onPress={() => onContinue(answer.isCorrect)} />
          </ScreenFooter>
        </TapGuard>
      )}
      {!answer && isOrdering && (
        <ScreenFooter>
          <Button
            label={t("quiz.submit")}
            disabled={pendingOrder.length < item.choices.length}
            onPress={() => submitAnswer(pendingOrder)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
