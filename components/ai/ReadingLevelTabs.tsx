import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getReadingLevel, READING_LEVELS } from "../../domain/ai/readingLevels";
import type { LevelControlProps } from "../ui/LevelSelector";
import { SegmentedControl } from "../ui/SegmentedControl";

export function ReadingLevelTabs({ level, onChange }: LevelControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      variant="inset"
      label={t("levels.selector")}
      options={READING_LEVELS.map((readingLevel) => ({
        value: readingLevel.level,
        label: t(`ai.readingLevels.${readingLevel.name}`),
      }))}
      value={getReadingLevel(level).level}
      onChange={onChange}
    />
  );
}
