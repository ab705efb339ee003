import { Children, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../../../components/ui/Flex";

/** Lays out ActionTiles in rows of three. */
export function TileGrid({ children }: PropsWithChildren) {
  return (
    <Row wrap gap="sm" align="stretch">
      {Children.map(
        children,
        (tile) =>
          tile !== null && (
            <Row align="stretch" style={styles.cell}>
              {tile}
            </Row>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: "30%" },
});
