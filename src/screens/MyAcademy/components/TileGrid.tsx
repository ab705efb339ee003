import { Children, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../../../components/ui/Flex";

/** Lays out ActionTiles in rows of three, or of four where three would leave one tile alone. */
export function TileGrid({ children }: PropsWithChildren) {
  const tiles = Children.toArray(children);
  const cellStyle = tiles.length % 3 === 1 ? styles.quarterCell : styles.thirdCell;
  return (
    <Row wrap gap="sm" align="stretch">
      {Children.map(tiles, (tile) => (
        <Row align="stretch" style={cellStyle}>
          {tile}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thirdCell: { flexGrow: 1, flexBasis: "30%" },
  quarterCell: { flexGrow: 1, flexBasis: "22%" },
});
