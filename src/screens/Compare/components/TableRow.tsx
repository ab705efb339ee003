import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/ui/Text";
import { RADIUS, SPACE } from "../../../constants/theme";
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
      style={[isLabelBeside && styles.beside, isLabelBeside && !isHeading && styles.divided]}
    >
      <View
        role={isHeading ? "cell" : "rowheader"}
        style={isLabelBeside ? { width: labelWidth } : styles.labelBand}
      >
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
  beside: { flexDirection: "row", alignItems: "center", paddingVertical: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { paddingLeft: SPACE.xs },
  labelAbove: { paddingLeft: SPACE.sm, paddingVertical: 3 },
  labelBand: { marginHorizontal: 2, borderRadius: RADIUS.tag, backgroundColor: colors.background },
  cells: { minHeight: 32, flexDirection: "row" },
  cellsBeside: { flex: 1, minHeight: 40 },
  cell: { flex: 1, justifyContent: "center", paddingHorizontal: 1 },
}));
