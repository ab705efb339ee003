import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "../components/ui/Flex";
import { SPACE, TAB_BAR_HEIGHT } from "../constants/theme";
import { useColors } from "../hooks/useColors";
import { useContentWidth } from "../hooks/useContentWidth";
import { useComparisonCount } from "../state/comparison";
import { useSession } from "../state/session";
import { TabButton } from "./TabButton";
import type { TabParamList } from "../types/navigation";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { background } = useColors();
  const { sideMargin } = useContentWidth();
  const isDirector = useSession()?.role === "director";
  const comparisonCount = useComparisonCount();
  const activeTab = state.routeNames[state.index];
  // The fade would cover the tray's lower edge.
  const isBelowCompareTray = activeTab === "Search" && comparisonCount > 0;

  function openTab(name: keyof TabParamList) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  const bindTab = (name: keyof TabParamList) => ({
    isActive: activeTab === name,
    onPress: () => openTab(name),
  });

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom, backgroundColor: background }]}>
      {!isBelowCompareTray && (
        <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      )}
      <Row
        role="tablist"
        justify="space-around"
        style={[styles.tabs, { marginHorizontal: sideMargin }]}
      >
        <TabButton icon="search" label={t("tabs.Search")} {...bindTab("Search")} />
        <TabButton
          icon="podium"
          label={t("tabs.Compare")}
          badgeCount={comparisonCount}
          {...bindTab("Compare")}
        />
        <TabButton
          icon={isDirector ? "school" : "people"}
          label={t(isDirector ? "tabs.MyAcademy" : "tabs.MyFamily")}
          {...bindTab("Home")}
        />
        <TabButton icon="ellipsis-horizontal-circle" label={t("tabs.More")} {...bindTab("More")} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0, bottom: 0 },
  fade: {
    position: "absolute",
    top: -SPACE.xl,
    left: 0,
    right: 0,
    height: SPACE.xl,
    pointerEvents: "none",
  },
  tabs: { height: TAB_BAR_HEIGHT, paddingHorizontal: SPACE.md },
});
