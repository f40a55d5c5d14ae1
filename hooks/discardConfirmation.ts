import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { useServices } from "../contexts/services";

/** While `hasUnsavedChanges` is true, asks for confirmation before the screen is removed. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("profiles.discardTitle"),
      message: t("profiles.discardMessage"),
      confirmLabel: t("profiles.discard"),
      cancelLabel: t("profiles.keepEditing"),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
