import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { COURTS } from "../../domain/law/extras";
import { DomainSelector } from "../lists/DomainSelector";
import type { ListFilterProps } from "../lists/listFilter";
import { ChipSelector } from "../ui/ChipSelector";

export function RulingFilters({ lists, entries, filter, onChange }: ListFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipSelector
        label={t("law.court")}
        options={[
          { value: undefined, label: t("law.allCourts") },
          ...COURTS.map((court) => ({ value: court, label: t(`law.courts.${court}`) })),
        ]}
        value={filter.court}
        onChange={(court) => onChange({ ...filter, court })}
      />
      <DomainSelector
        domains={lists.filter(({ id }) =>
          entries.some(({ attributes }) => attributes?.domain === id)
        )}
        value={filter.domain}
        onChange={(domain) => onChange({ ...filter, domain })}
      />
    </>
  );
}
