import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useProfile } from "../../contexts/profile";
import { useServices } from "../../contexts/services";
import { createStyleHook } from "../../contexts/theme";
import { DICT_IDS, type DictId } from "../../domain/dictionary";
import { useInstalledPacks } from "../../hooks/packData";
import { useUpdateProfile } from "../../hooks/profiles";
import { AccentProvider } from "../ui/AccentProvider";
import { ChipSelector } from "../ui/ChipSelector";
import { DropdownMenu } from "../ui/DropdownMenu";
import { Icon } from "../ui/Icon";

/** The chip row. Tapping the active chip collapses or opens it. */
export function DictionarySwitcher(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const { id, activeDictId } = useProfile();
  const packs = useInstalledPacks();
  const updateProfile = useUpdateProfile(id);
  const [isCollapsed, setIsCollapsed] = useState(false);

  function selectDictionary(dictId: DictId): void {
    playHaptic("selection");
    updateProfile.mutate({ activeDictId: dictId });
  }

  return (
    <View style={styles.switcher}>
      <View style={styles.chips}>
        <AccentProvider dictId={activeDictId}>
          <ChipSelector
            label={t("dictionaries.switcher")}
            options={(isCollapsed ? [activeDictId] : DICT_IDS).map((dictId) => ({
              value: dictId,
              label: t(`dictionaries.shortNames.${dictId}`),
            }))}
            value={activeDictId}
            onChange={(dictId) =>
              dictId === activeDictId ? setIsCollapsed(!isCollapsed) : selectDictionary(dictId)
            }
          />
        </AccentProvider>
      </View>
      <DropdownMenu
        label={t("dictionaries.all")}
        options={DICT_IDS.map((dictId) => ({
          value: dictId,
          label: t(`dictionaries.names.${dictId}`),
          detail: t(packs[dictId] ? "dictionaries.installed" : "dictionaries.notInstalled"),
        }))}
        value={activeDictId}
        onChange={selectDictionary}
      >
        <View style={styles.menuButton}>
          <Icon name="chevronDown" color="text" size={20} />
        </View>
      </DropdownMenu>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  switcher: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  chips: { flex: 1 },
  menuButton: {
    alignItems: "center",
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
