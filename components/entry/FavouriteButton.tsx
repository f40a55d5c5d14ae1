import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RADIUS } from "../../constants/layout";
import { useServices } from "../../contexts/services";
import { createStyleHook } from "../../contexts/theme";
import { useAddFavourite, useIsFavourite, useRemoveFavourite } from "../../hooks/favourites";
import { StarIcon } from "../ui/StarIcon";
import { Touchable } from "../ui/Touchable";

type Props = { entryId: string; isProminent?: boolean };

export function FavouriteButton({ entryId, isProminent }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isFavourite = useIsFavourite(entryId);
  const addFavourite = useAddFavourite();
  const removeFavourite = useRemoveFavourite();

  function toggleFavourite(): void {
    playHaptic("selection");
    (isFavourite ? removeFavourite : addFavourite).mutate(entryId);
  }

  return (
    <Touchable
      aria-label={t(isFavourite ? "entry.removeFavourite" : "entry.addFavourite")}
      onPress={toggleFavourite}
      style={[styles.button, isProminent && styles.prominentButton]}
    >
      <StarIcon isFilled={isFavourite} color={isProminent ? "onAccent" : "accent"} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: "center" },
  prominentButton: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
