import { StyleSheet } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { Row } from "./Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} size={13} color={`${tone}Text`} />}
      <Text variant="tag" color={`${tone}Text`}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});
