import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook } from "../../contexts/theme";
import type { InflectionTable, OptionalTag } from "../../domain/classical/inflectionTable";
import { splitIntoChunks } from "../../domain/collections";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

type SelectionProps = { highlightedForms: string[]; onSelectForm: (form: string) => void };

type CellProps = SelectionProps & { forms: string[]; analysis: string };

const ROW_HEADER_WIDTH = 88;
const CHARACTER_WIDTH = 10;
/** The length of the longest column header. */
const MIN_COLUMN_CHARACTERS = 9;

function Cell({ forms, analysis, highlightedForms, onSelectForm }: CellProps): ReactNode {
  const styles = useStyles();
  if (forms.length === 0) {
    return <AppText color="textMuted">—</AppText>;
  }
  return forms.map((form) => {
    const isHighlighted = highlightedForms.includes(form);
    return (
      <Touchable
        key={form}
        role="link"
        accessibilityHint={analysis}
        onPress={() => onSelectForm(form)}
      >
        <AppText
          color="accent"
          font={isHighlighted ? "semibold" : "regular"}
          style={isHighlighted && styles.highlight}
        >
          {form}
        </AppText>
      </Touchable>
    );
  });
}

/** The plural moves below the singular when their longest forms do not fit side by side. */
export function InflectionGrid({
  table: { columns, rows },
  ...selectionProps
}: SelectionProps & { table: InflectionTable }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(Infinity);
  const formLengths = rows.flatMap(({ cells }) =>
    cells.flatMap(({ forms }) => forms.map((form) => form.length))
  );
  const headerWidth =
    useTextScale(COMPACT_MAX_TEXT_SCALE) * (rows.some(({ tag }) => tag) ? ROW_HEADER_WIDTH : 0);
  const cellWidth =
    useTextScale() * CHARACTER_WIDTH * Math.max(MIN_COLUMN_CHARACTERS, ...formLengths);
  const cellStyle = [styles.cell, { width: cellWidth }];
  const columnsPerBlock = headerWidth + columns.length * cellWidth <= width ? columns.length : 1;
  const getTagName = (tag: OptionalTag): string => (tag ? t(`grammar.tags.${tag}`) : "");

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {splitIntoChunks(columns, columnsPerBlock).map((blockColumns) => (
        <View key={blockColumns.join()}>
          <View style={styles.headerRow}>
            <View style={{ width: headerWidth }} />
            {blockColumns.map((column) => (
              <AppText key={column ?? ""} variant="label" color="textMuted" style={cellStyle}>
                {getTagName(column)}
              </AppText>
            ))}
          </View>
          {rows.map(({ tag, cells }) => (
            <View key={tag ?? ""} style={styles.row}>
              <AppText
                variant="detail"
                color="textMuted"
                maxScale={COMPACT_MAX_TEXT_SCALE}
                style={{ width: headerWidth }}
              >
                {getTagName(tag)}
              </AppText>
              {cells
                .filter(({ column }) => blockColumns.includes(column))
                .map(({ column, forms }) => (
                  <View key={column ?? ""} style={cellStyle}>
                    <Cell
                      {...selectionProps}
                      forms={forms}
                      analysis={`${getTagName(tag)} ${getTagName(column)}`}
                    />
                  </View>
                ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  headerRow: { flexDirection: "row", flexWrap: "wrap", paddingVertical: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  cell: { flexGrow: 1, maxWidth: "100%" },
  highlight: { textDecorationLine: "underline" },
}));
