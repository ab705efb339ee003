import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { RADIUS, SPACE, TYPOGRAPHY } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import type { Ranking } from "../../../utils/comparison/ranking";
import { formatTotalCell, getTotalTag } from "../../../utils/comparison/tableText";
import { useTableLayout } from "../useTableLayout";
import { TableRow } from "./TableRow";

const TOTAL_FONT_SIZE = 18;

export function TotalRow({
  columns,
  ranking,
}: {
  columns: ComparisonColumn[];
  ranking: Ranking | null;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fitFontSize } = useTableLayout(columns.length);

  return (
    <TableRow label={t("compare.rows.total")}>
      {columns.map((column) => {
        const tag = getTotalTag(column, ranking);
        const totalText = formatTotalCell(column);
        const totalFontSize = fitFontSize(totalText, TOTAL_FONT_SIZE);
        // A difference can be as long as a total, and also needs room for its sign and padding.
        const differenceFontSize = Math.min(TYPOGRAPHY.tag.fontSize, totalFontSize * 0.85);
        return (
          <Column
            key={column.entry.academyId}
            accessible
            gap="xs"
            align="center"
            style={styles.cell}
          >
            <Text
              variant="heading"
              color={tag?.tone === "success" ? "successText" : "text"}
              isTabular
              style={{ fontSize: totalFontSize }}
            >
              {totalText}
            </Text>
            {tag && (
              <Column style={[styles.tag, { backgroundColor: colors[`${tag.tone}Soft`] }]}>
                <Text
                  variant="tag"
                  color={`${tag.tone}Text`}
                  align="center"
                  style={tag.tone === "neutral" && { fontSize: differenceFontSize }}
                >
                  {tag.label}
                </Text>
              </Column>
            )}
          </Column>
        );
      })}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingVertical: SPACE.sm },
  tag: {
    minWidth: 40,
    maxWidth: "100%",
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});
