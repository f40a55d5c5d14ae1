import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ListMetadata } from "../../domain/packMetadata";
import { useLanguage } from "../../hooks/formatters";
import { ChipSelector } from "../ui/ChipSelector";

type Props = {
  domains: ListMetadata[];
  value: string | undefined;
  onChange: (domain: string | undefined) => void;
};

export function DomainSelector({ domains, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipSelector
      label={t("lists.domain")}
      options={[
        { value: undefined, label: t("lists.allDomains") },
        ...domains.map(({ id, title }) => ({ value: id, label: title[language] })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
