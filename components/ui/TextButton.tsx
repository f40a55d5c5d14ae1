import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../constants/colors";
import type { IconName } from "../../constants/icons";
import { SPACING } from "../../constants/layout";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Pick<TouchableProps, "style" | "aria-expanded" | "disabled"> & {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  maxTextScale?: number;
};

export function TextButton({
  label,
  onPress,
  icon,
  color = "accent",
  maxTextScale,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="chip" color={color} maxScale={maxTextScale} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACING.xs + 2 },
  label: { flexShrink: 1 },
});
