import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { Row } from "./Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface FootnoteProps {
  icon?: IconName;
  children: string;
}

export function Footnote({ icon = "information-circle-outline", children }: FootnoteProps) {
  return (
    <Row gap="sm" align="flex-start" style={styles.footnote}>
      <Icon name={icon} size={17} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACE.xs } });
