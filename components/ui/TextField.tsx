import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { createStyleHook, useColors } from "../../contexts/theme";
import { useAnnouncement } from "../../hooks/announcement";
import { AppText, useTextStyle } from "./AppText";

type Props = TextInputProps & {
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, leading, trailing, ...props }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  // A line height would shift the text of a one-line input on iOS.
  const { fontFamily, fontSize } = useTextStyle({
    variant: "definition",
    maxScale: SECONDARY_MAX_TEXT_SCALE,
  });
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      <View style={[styles.field, error !== undefined && styles.invalidField]}>
        {leading}
        <TextInput
          {...props}
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          style={[styles.input, { fontFamily, fontSize }]}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="error" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    padding: 0,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  error: { marginLeft: SPACING.xs },
}));
