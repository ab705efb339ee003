import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, TAB_BAR_HEIGHT } from "../../constants/theme";
import { useContentWidth } from "../../hooks/useContentWidth";
import { Column, Row } from "../ui/Flex";
import { ContentInsetContext } from "./ContentInsetContext";
import { TabHeading } from "./TabHeading";
import { TabSubtitle } from "./TabSubtitle";

interface TabScreenProps {
  title: string;
  subtitle: string;
  /** Gives the heading's space to the content. */
  isHeadingHidden?: boolean;
  /** Round IconButtons. */
  actions?: ReactNode;
  /** The height of anything that floats above the tab bar. */
  floatingHeight?: number;
  children?: ReactNode;
}

/** The frame of a tab's screen. Put a ScrollContent or a PagedList inside. */
export function TabScreen({
  title,
  subtitle,
  isHeadingHidden,
  actions,
  floatingHeight = 0,
  children,
}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const { sideMargin } = useContentWidth();
  return (
    <Column fill style={{ paddingTop: insets.top, marginHorizontal: sideMargin }}>
      {isHeadingHidden ? (
        <Column style={styles.spacer} />
      ) : (
        <Row gap="sm" style={styles.header}>
          <Column fill>
            <TabHeading title={title} />
            <TabSubtitle text={subtitle} />
          </Column>
          {actions}
        </Row>
      )}
      <ContentInsetContext value={insets.bottom + TAB_BAR_HEIGHT + floatingHeight + SPACE.xxl}>
        {children}
      </ContentInsetContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  spacer: { height: SPACE.sm },
  header: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
