import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EntryRow } from "../entry/EntryRow";
import { RowGroup } from "../ui/RowGroup";
import { ScreenSection } from "../ui/Section";

export function MissedWords({ entryIds }: { entryIds: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    entryIds.length > 0 && (
      <ScreenSection title={t("review.missedWords")}>
        <RowGroup>
          {entryIds.map((entryId) => (
            <EntryRow key={entryId} entryId={entryId} />
          ))}
        </RowGroup>
      </ScreenSection>
    )
  );
}
