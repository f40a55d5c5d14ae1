import type { ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import type { ColorName } from "../../constants/colors";
import {
  FONT_FAMILIES,
  type FontName,
  TEXT_VARIANTS,
  type TextVariant,
} from "../../constants/typography";
import { useTextScale } from "../../contexts/textScale";
import { useColors } from "../../contexts/theme";

type TextAppearance = {
  variant?: TextVariant;
  font?: FontName;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  maxScale?: number;
};

export type AppTextProps = TextProps & TextAppearance;

export function useTextStyle({
  variant = "body",
  font,
  color = "text",
  align,
  maxScale,
}: TextAppearance): TextStyle {
  const colors = useColors();
  const scale = useTextScale(maxScale);
  const variantStyle = TEXT_VARIANTS[variant];
  return {
    ...variantStyle,
    fontFamily: font ? FONT_FAMILIES[font] : variantStyle.fontFamily,
    fontSize: variantStyle.fontSize * scale,
    lineHeight: variantStyle.lineHeight * scale,
    color: colors[color],
    textAlign: align,
  };
}

export function AppText({
  variant,
  font,
  color,
  align,
  maxScale,
  style,
  ...props
}: AppTextProps): ReactNode {
  const textStyle = useTextStyle({ variant, font, color, align, maxScale });
  // The system font size is already part of `textStyle`.
  return <Text {...props} allowFontScaling={false} style={[textStyle, style]} />;
}
