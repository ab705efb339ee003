import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import type { Action } from "../../hooks/useAction";
import { Card } from "./Card";
import type { IconTileProps } from "../../types/icons";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ActionTileProps extends Pick<IconTileProps, "icon" | "tone"> {
  label: string;
  onPress: Action;
}

/** One of several equal tiles in a Row with `align="stretch"`. */
export function ActionTile({ icon, tone, label, onPress }: ActionTileProps) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card gap="sm" align="center" style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="caption" weight="semiBold" align="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
});
