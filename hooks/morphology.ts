import { useTranslation } from "react-i18next";

import { MORPH_CATEGORIES, type MorphTag } from "../domain/form";
import { type AnalysisGroup, groupAnalyses } from "../domain/formAnalyses";

/** Returns a function that words analyses: « génitif, datif singulier ; nominatif pluriel ». */
export function useDescribeMorphs(): (morphs: string[]) => string {
  const { t } = useTranslation();
  const describeTags = (tags: MorphTag[]): string =>
    tags.map((tag) => t(`grammar.tags.${tag}`)).join(" ");

  function describeGroup({ agreementTags, alternatives }: AnalysisGroup): string {
    const hasPerson = MORPH_CATEGORIES.person.some((person) => agreementTags.includes(person));
    const agreement = describeTags(agreementTags);
    return `${alternatives.map(describeTags).join(", ")} ${hasPerson ? `(${agreement})` : agreement}`.trim();
  }

  return (morphs) => groupAnalyses(morphs).map(describeGroup).join(t("grammar.analysisSeparator"));
}
