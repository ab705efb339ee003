import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { DisplayHeading } from "../ui/DisplayHeading";
import { Column, Row } from "../ui/Flex";
import { Mascot } from "../ui/Mascot";
import { Text } from "../ui/Text";

/** Opens a screen that asks one question. It is short enough to leave room for the keyboard. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Row gap="sm" style={styles.heading}>
      <Column fill gap="xs">
        <DisplayHeading>{title}</DisplayHeading>
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      </Column>
      <Mascot size={80} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
});
