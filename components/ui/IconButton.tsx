import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../constants/colors";
import type { IconName } from "../../constants/icons";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={disabled ? "separator" : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });
