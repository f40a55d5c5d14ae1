import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EntryLink } from "../../domain/entry";
import { parseEntryId } from "../../domain/entryId";
import type { EntryView } from "../../domain/entryView";
import { removeLengthMarks } from "../../domain/formAnalyses";
import { splitWords } from "../../domain/words";
import { openEntry } from "../../hooks/entries";
import { AppText } from "../ui/AppText";
import { Section } from "../ui/Section";

/** Shorter Latin words are also French words of the text: « de », « a », « et ». */
const MIN_LINKED_WORD_LENGTH = 3;

function findEtymon(word: string, etymons: EntryLink[] = []): EntryLink | undefined {
  const headword = removeLengthMarks(word);
  return etymons.find(
    ({ entryId, isMissing }) =>
      !isMissing &&
      word.length >= MIN_LINKED_WORD_LENGTH &&
      parseEntryId(entryId).headword === headword
  );
}

export function EtymologySection({ view }: { view: EntryView }): ReactNode {
  const { t } = useTranslation();
  if (view.etymology === undefined) {
    return null;
  }
  return (
    <Section title={t("entry.etymology")}>
      <AppText variant="chip">
        {splitWords(view.etymology).map(({ offset, value }) => {
          const etymon = findEtymon(value, view.links.etymons);
          return etymon ? (
            <AppText
              key={offset}
              role="link"
              variant="chip"
              font="semibold"
              color="accent"
              onPress={() => openEntry(etymon.entryId)}
            >
              {value}
            </AppText>
          ) : (
            value
          );
        })}
      </AppText>
    </Section>
  );
}
