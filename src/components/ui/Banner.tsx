import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { Column, Row } from "./Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  message: string;
  caption?: string;
  /** A TextButton or an IconButton. */
  action?: ReactNode;
}

export function Banner({ icon, tone = "warning", message, caption, action }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Soft`];
  const color = `${tone}Text` as const;
  return (
    <Row role="status" gap="sm" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={18} color={color} />
      <Column fill style={styles.text}>
        <Text variant="secondary" weight="semiBold" color={color}>
          {message}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={color}>
            {caption}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.input },
  text: { paddingVertical: SPACE.md },
});
