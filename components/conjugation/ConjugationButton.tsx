import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { pushRoute } from "../../hooks/navigation";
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
        onPress={() => pushRoute({ pathname: "/conjugation", params: { entryId: entry.id, form } })}
      />
    )
  );
}
