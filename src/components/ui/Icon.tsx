import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import type { IconName } from "../../types/icons";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "text" }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
