import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeInDown, ZoomIn } from "react-native-reanimated";

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { createStyleHook } from "../../contexts/theme";
import type { Toast } from "../../contexts/toast";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

type Props = { toast: Toast; onDismiss: (toast: Toast) => void };

const TOAST_DURATION_MS = 5000;

export function ToastView({ toast, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message, kind = "info", icon, onUndo } = toast;

  useEffect(() => {
    const timer = setTimeout(() => onDismiss(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function undoAction(): void {
    onDismiss(toast);
    onUndo?.();
  }

  return (
    <Animated.View
      role="alert"
      entering={kind === "celebration" ? ZoomIn : FadeInDown}
      style={[styles.toast, styles[kind]]}
    >
      {icon && <Icon name={icon} color="onAccent" />}
      <AppText
        maxScale={COMPACT_MAX_TEXT_SCALE}
        variant="chip"
        color="onAccent"
        style={styles.message}
      >
        {message}
      </AppText>
      {onUndo && (
        <Touchable onPress={undoAction}>
          <AppText
            maxScale={COMPACT_MAX_TEXT_SCALE}
            variant="chip"
            font="semibold"
            color="onAccent"
            style={styles.undo}
          >
            {t("common.undo")}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label={t("common.dismiss")}
        color="onAccent"
        onPress={() => onDismiss(toast)}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  info: { backgroundColor: colors.text },
  error: { backgroundColor: colors.error },
  celebration: { backgroundColor: colors.accent },
  message: { flex: 1, paddingVertical: SPACING.xs },
  undo: { textDecorationLine: "underline" },
}));
