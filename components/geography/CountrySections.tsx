import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EntryProps } from "../entry/entryProps";
import { AppText } from "../ui/AppText";
import { SectionCard } from "../ui/Section";
import { LocatorMap } from "./LocatorMap";

export function CountrySections({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { country } = entry.extras;
  if (!country) {
    return null;
  }
  const sections = [
    { title: t("geography.flagHistory"), text: country.flagHistory },
    { title: t("geography.formerNames"), text: country.formerNames.join(", ") },
    { title: t("geography.disputedBorders"), text: country.disputedBorders },
  ];
  return (
    <>
      <LocatorMap imageName={country.mapAsset} countryName={entry.headword} />
      {sections
        .filter(({ text }) => text)
        .map(({ title, text }) => (
          <SectionCard key={title} title={title}>
            <AppText variant="chip">{text}</AppText>
          </SectionCard>
        ))}
    </>
  );
}
