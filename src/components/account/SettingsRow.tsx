import { StyleSheet } from "react-native";
import type { IconTileProps } from "../../types/icons";
import { IconTile } from "../ui/IconTile";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { Text } from "../ui/Text";

interface SettingsRowProps
  extends Pick<IconTileProps, "icon" | "tone">, Omit<ListRowProps, "leading" | "trailing"> {
  /** The current choice, at the end of the row. */
  value?: string;
}

export function SettingsRow({ icon, tone = "neutral", value, ...props }: SettingsRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      trailing={
        value !== undefined && (
          <Text variant="secondary" color="textMuted" align="right" style={styles.value}>
            {value}
          </Text>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: "40%" } });
