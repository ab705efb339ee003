import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DisplayHeading } from "../../../components/ui/DisplayHeading";
import { Column } from "../../../components/ui/Flex";
import type { IconTileProps } from "../../../types/icons";
import { IconTile } from "../../../components/ui/IconTile";
import { SPACE } from "../../../constants/theme";

interface OutcomeLayoutProps {
  tile: IconTileProps;
  title: string;
  /** Centered below the title. */
  details: ReactNode;
  children: ReactNode;
}

export function OutcomeLayout({ tile, title, details, children }: OutcomeLayoutProps) {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="md" align="center">
        <IconTile size={72} {...tile} />
        <Column gap="xs" style={styles.text}>
          <DisplayHeading align="center">{title}</DisplayHeading>
          {details}
        </Column>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: "stretch" },
  container: { padding: SPACE.xl, paddingTop: SPACE.xxl + SPACE.xs },
});
