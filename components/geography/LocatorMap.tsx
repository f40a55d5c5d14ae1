import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RADIUS } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { useImageUri } from "../../hooks/entries";

export function LocatorMap({
  imageName,
  countryName,
}: {
  imageName: string;
  countryName: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useImageUri("geography", imageName).data;
  return (
    <Image
      accessible
      accessibilityLabel={t("geography.map", { name: countryName })}
      source={uri}
      cachePolicy="memory"
      style={styles.map}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  map: {
    width: "100%",
    aspectRatio: 16 / 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
