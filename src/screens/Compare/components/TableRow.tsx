import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { useTableLayout } from "../useTableLayout";

interface TableRowProps {
  /** The heading row has none. */
  label?: string;
  /** One keyed element for each column. */
  children: ReactElement[];
}

export function TableRow({ label, children }: TableRowProps) {
  const styles = useStyles();
  const { isLabelBeside, labelWidth } = useTableLayout(children.length);
  const isHeading = label === undefined;

  return (
    <View
      role="row"
      style={[styles.row, isLabelBeside && styles.beside, !isHeading && styles.divided]}
    >
      <View role={isHeading ? "cell" : "rowheader"} style={isLabelBeside && { width: labelWidth }}>
        {!isHeading && (
          <Text
            variant={isLabelBeside ? "caption" : "tag"}
            color="textMuted"
            style={[styles.label, !isLabelBeside && styles.labelAbove]}
          >
            {label}
          </Text>
        )}
      </View>
      <View style={[styles.cells, isLabelBeside && styles.cellsBeside]}>
        {children.map((cell) => (
          <View key={cell.key} role={isHeading ? "columnheader" : "cell"} style={styles.cell}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: 2 },
  beside: { flexDirection: "row", alignItems: "center" },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { paddingLeft: SPACE.xs },
  labelAbove: { paddingTop: SPACE.xs },
  cells: { minHeight: 32, flexDirection: "row" },
  cellsBeside: { flex: 1, minHeight: 40 },
  cell: { flex: 1, justifyContent: "center", paddingHorizontal: 1 },
}));
