import { useColors } from "../../hooks/useColors";
import type { IconTileProps } from "../../types/icons";
import { Column } from "./Flex";
import { Icon } from "./Icon";

export function IconTile({ icon, tone = "primary", size = 44 }: IconTileProps) {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={`${tone}Text`} />
    </Column>
  );
}
