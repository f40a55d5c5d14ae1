import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export function Logo(): ReactNode {
  return (
    <Image accessibilityLabel="" source={require("../../assets/logo.png")} style={styles.logo} />
  );
}

const styles = StyleSheet.create({ logo: { width: 72, height: 72 } });
