import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button, type ButtonProps } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { Mascot } from "../../../components/ui/Mascot";
import { Text } from "../../../components/ui/Text";

/** In a shorter window the full-size mascot pushes the safety tools under the tab bar. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

interface MascotCardProps {
  title: string;
  action: ButtonProps;
  children?: ReactNode;
}

export function MascotCard({ title, action, children }: MascotCardProps) {
  const isShortWindow = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <Card variant="hero" gap="md">
      <Column gap="xs" align="center">
        <Mascot size={isShortWindow ? 64 : 116} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
      </Column>
      {children}
      <Button style={styles.button} {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 60 } });
