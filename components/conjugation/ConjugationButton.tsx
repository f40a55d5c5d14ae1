import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EntrySectionProps } from "../entry/entryProps";
import { Button } from "../ui/Button";

export function ConjugationButton({ entry, form }: EntrySectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    entry.extras.verb && (
      <Button
        variant="secondary"
        icon="table"
        label={t("grammar.conjugation")}
        onPress={() =>
          router.push({ pathname: "/conjugation", params: { entryId: entry.id, form } })
        }
      />
    )
  );
}
