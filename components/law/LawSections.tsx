import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Ruling } from "../../domain/law/extras";
import type { EntryProps } from "../entry/entryProps";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

const RULING_PARTS = ["facts", "question", "solution", "significance"] as const;

const STATUS_ICONS = {
  standing: <Icon name="checkCircle" color="success" />,
  codified: <Icon name="checkCircle" color="success" />,
  qualified: <Icon name="info" color="accent" />,
  overruled: <Icon name="closeCircle" color="error" />,
};

function RulingDetails({ ruling }: { ruling: Ruling }): ReactNode {
  const { t } = useTranslation();
  const citation = [ruling.formation, ruling.docket && t("law.docket", { docket: ruling.docket })]
    .filter(Boolean)
    .join(", ");
  return (
    <>
      <Card>
        {RULING_PARTS.map((part) => (
          <Section key={part} title={t(`law.${part}`)}>
            <AppText variant="chip">{ruling[part]}</AppText>
          </Section>
        ))}
        {citation !== "" && (
          <Section title={t("law.citation")}>
            <AppText selectable variant="chip">
              {citation}
            </AppText>
          </Section>
        )}
      </Card>
      <RowGroup>
        <Row
          title={t(`law.statuses.${ruling.status}`)}
          subtitle={ruling.statusNote}
          leading={STATUS_ICONS[ruling.status]}
        />
      </RowGroup>
    </>
  );
}

/** The solution of a ruling, or the articles of a term. */
export function LawKeyFacts({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { ruling, articles = [] } = entry.extras;
  if (!ruling && articles.length === 0) {
    return null;
  }
  return (
    <Section title={ruling ? t("law.solution") : t("law.articles", { count: articles.length })}>
      <AppText variant="chip">{ruling?.solution ?? articles.join("\n")}</AppText>
      {ruling && ruling.status !== "standing" && (
        <AppText
          variant="detail"
          font="semibold"
          color={ruling.status === "overruled" ? "error" : "textMuted"}
        >
          {t(`law.statuses.${ruling.status}`)}
        </AppText>
      )}
    </Section>
  );
}

export function LawSections({ entry }: EntryProps): ReactNode {
  const { ruling, articles = [] } = entry.extras;
  if (ruling) {
    return <RulingDetails ruling={ruling} />;
  }
  return (
    articles.length > 0 && (
      <Card>
        <LawKeyFacts entry={entry} />
      </Card>
    )
  );
}
