import { Children, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../../../components/ui/Flex";

/** Lays out ActionTiles in rows of three when they fill each row, and in rows of four otherwise. */
export function TileGrid({ children }: PropsWithChildren) {
  const cellStyle = Children.count(children) % 3 === 0 ? styles.third : styles.quarter;
  return (
    <Row wrap gap="sm" align="stretch">
      {Children.map(children, (tile) => (
        <Row align="stretch" style={cellStyle}>
          {tile}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  quarter: { flexGrow: 1, flexBasis: "21%" },
  third: { flexGrow: 1, flexBasis: "30%" },
});
