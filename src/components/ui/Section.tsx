import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACE } from "../../constants/theme";
import { Column, Row } from "./Flex";
import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";

export interface SectionProps {
  title: string;
  action?: TextButtonProps;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column>
      <Row gap="sm" justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.xs },
});
