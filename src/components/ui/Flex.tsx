import { View, type FlexStyle, type ViewProps } from "react-native";
import { SPACE } from "../../constants/theme";

export interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: FlexProps) {
  const layout = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  const layout = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" } as const;
  return <Column align="center" style={[layout, style]} {...props} />;
}
