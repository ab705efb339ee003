import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { Button, type ButtonProps } from "./Button";
import { Column } from "./Flex";
import { Mascot } from "./Mascot";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ title, message, action }: EmptyStateProps) {
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <Mascot />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="secondary" color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="dashed" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.xxl * 2 },
  action: { alignSelf: "stretch", marginTop: SPACE.lg },
});
