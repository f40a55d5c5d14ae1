import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { FittedText } from "./FittedText";

type Props = { text: string; variant?: "title" | "headword" };

export function ScreenTitle({ text, variant = "title" }: Props): ReactNode {
  return <FittedText text={text} variant={variant} containerStyle={styles.title} />;
}

const styles = StyleSheet.create({ title: { marginHorizontal: SPACING.xs } });
