import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook } from "../../contexts/theme";
import type { InflectionTable, OptionalTag } from "../../domain/classical/inflectionTable";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

type Props = {
  table: InflectionTable;
  highlightedForms: string[];
  onSelectForm: (form: string) => void;
};

const ROW_HEADER_WIDTH = 92;
const CHARACTER_WIDTH = 10;
/** The length of the longest column header. */
const MIN_COLUMN_CHARACTERS = 9;

/** Scrolls sideways when its longest form would otherwise break across lines. */
export function InflectionGrid({
  table: { columns, rows },
  highlightedForms,
  onSelectForm,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useTextScale();
  const formLengths = rows.flatMap(({ cells }) =>
    cells.flatMap(({ forms }) => forms.map((form) => form.length))
  );
  const headerStyle = { width: rows.some(({ tag }) => tag) ? ROW_HEADER_WIDTH * scale : 0 };
  const cellStyle = {
    flexGrow: 1,
    width: Math.max(MIN_COLUMN_CHARACTERS, ...formLengths) * CHARACTER_WIDTH * scale,
  };
  const getTagName = (tag: OptionalTag): string => (tag ? t(`grammar.tags.${tag}`) : "");

  return (
    <ScrollView horizontal contentContainerStyle={styles.grid}>
      <View style={styles.grid}>
        <View style={styles.headerRow}>
          <View style={headerStyle} />
          {columns.map((column) => (
            <AppText key={column ?? ""} variant="label" color="textMuted" style={cellStyle}>
              {getTagName(column)}
            </AppText>
          ))}
        </View>
        {rows.map(({ tag, cells }) => (
          <View key={tag ?? ""} style={styles.row}>
            <AppText variant="detail" color="textMuted" style={headerStyle}>
              {getTagName(tag)}
            </AppText>
            {cells.map(({ column, forms }) => (
              <View key={column ?? ""} style={cellStyle}>
                {forms.length === 0 && <AppText color="textMuted">—</AppText>}
                {forms.map((form) => (
                  <Touchable
                    key={form}
                    role="link"
                    accessibilityHint={`${getTagName(tag)} ${getTagName(column)}`}
                    onPress={() => onSelectForm(form)}
                  >
                    <AppText
                      color="accent"
                      font={highlightedForms.includes(form) ? "semibold" : "regular"}
                      style={highlightedForms.includes(form) && styles.highlight}
                    >
                      {form}
                    </AppText>
                  </Touchable>
                ))}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexGrow: 1 },
  headerRow: { flexDirection: "row", paddingVertical: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  highlight: { textDecorationLine: "underline" },
}));
