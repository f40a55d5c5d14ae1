import { type ReactNode, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { TEXT_VARIANTS, type TextVariant } from "../../constants/typography";
import { AppText, type AppTextProps } from "./AppText";

type Props = AppTextProps & {
  text: string;
  variant: TextVariant;
  containerStyle?: StyleProp<ViewStyle>;
};

const MAX_LINE_COUNT = 2.6;

/** Upper bounds of the glyph widths of Literata semibold, in em. */
function estimateWidth(text: string): number {
  const narrowCount = text.match(/[ijlftrîï’ ]/g)?.length ?? 0;
  const wideCount = text.match(/[mwœæωφψ\p{Lu}]/gu)?.length ?? 0;
  return text.length * 0.64 - narrowCount * 0.2 + wideCount * 0.34;
}

/** A heading that shrinks until its longest word fits one line, and the whole a few. */
export function FittedText({
  text,
  variant,
  containerStyle,
  maxScale = Infinity,
  children,
  ...props
}: Props): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const widthEm = Math.max(
    ...text.split(/[ -]/).map(estimateWidth),
    estimateWidth(text) / MAX_LINE_COUNT
  );
  const fittedFontSize = Math.max(width / widthEm, TEXT_VARIANTS.definition.fontSize);
  const fittedScale = fittedFontSize / TEXT_VARIANTS[variant].fontSize;
  return (
    <View style={containerStyle} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <AppText
        style={styles.text}
        role="heading"
        {...props}
        variant={variant}
        maxScale={Math.min(maxScale, fittedScale)}
      >
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: "100%" } });
