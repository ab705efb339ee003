import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/ui/Card";
import { SPACE } from "../../../constants/theme";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import type { Ranking } from "../../../utils/comparison/ranking";
import { formatRateCell, listExtraRows } from "../../../utils/comparison/tableText";
import { TABLE_PADDING, useTableLayout } from "../useTableLayout";
import { AcademyCell } from "./AcademyCell";
import { AmountTableRow } from "./AmountTableRow";
import { CourseCell } from "./CourseCell";
import { ExtrasCell } from "./ExtrasCell";
import { FeeCell } from "./FeeCell";
import { HoursCell } from "./HoursCell";
import { TableRow } from "./TableRow";
import { TotalRow } from "./TotalRow";

interface ComparisonTableProps {
  columns: ComparisonColumn[];
  ranking: Ranking | null;
}

export function ComparisonTable({ columns, ranking }: ComparisonTableProps) {
  const { t } = useTranslation();
  const { isLabelBeside } = useTableLayout(columns.length);
  const totalRow = <TotalRow columns={columns} ranking={ranking} />;
  const renderCells = (Cell: ComponentType<{ column: ComparisonColumn }>) =>
    columns.map((column) => <Cell key={column.entry.academyId} column={column} />);

  return (
    <Card role="table" aria-label={t("compare.title")} style={styles.table}>
      <TableRow>{renderCells(AcademyCell)}</TableRow>
      {/* Labels above their cells make the table taller than the screen, so the totals come first. */}
      {!isLabelBeside && totalRow}
      <TableRow label={t("compare.rows.course")}>{renderCells(CourseCell)}</TableRow>
      <AmountTableRow
        label={t("compare.rows.hourlyRate")}
        amountTexts={columns.map(formatRateCell)}
      />
      <TableRow label={t("compare.rows.hours")}>{renderCells(HoursCell)}</TableRow>
      <TableRow label={t("compare.rows.fee")}>
        {columns.map((column) => (
          <FeeCell key={column.entry.academyId} column={column} columnCount={columns.length} />
        ))}
      </TableRow>
      {listExtraRows(columns).map((row) => (
        <AmountTableRow key={row.label} {...row} />
      ))}
      <TableRow label={t("compare.rows.addedExtras")}>{renderCells(ExtrasCell)}</TableRow>
      {isLabelBeside && totalRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: TABLE_PADDING, paddingTop: 0, paddingBottom: SPACE.xs },
});
