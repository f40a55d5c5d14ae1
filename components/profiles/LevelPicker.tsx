import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RADIUS, SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { type Level, LEVELS } from "../../domain/level";
import { DropdownMenu, OptionLabel } from "../ui/DropdownMenu";
import { Icon } from "../ui/Icon";
import type { LevelControlProps } from "../ui/LevelSelector";
import type { SelectorOption } from "../ui/selector";

export function LevelPicker({ level, onChange }: LevelControlProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const createOption = (value: Level): SelectorOption<Level> => ({
    value,
    label: t(`levels.names.${value}`),
    detail: t(`levels.readers.${value}`),
  });
  const selectedOption = createOption(level);
  return (
    <DropdownMenu
      label={t("levels.picker", { level: selectedOption.label })}
      options={LEVELS.map(createOption)}
      value={level}
      onChange={onChange}
      triggerStyle={styles.trigger}
    >
      <OptionLabel option={selectedOption} />
      <Icon name="chevronDown" color="text" size={20} />
    </DropdownMenu>
  );
}

const useStyles = createStyleHook((colors) => ({
  trigger: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
