import { useState, type ReactNode } from "react";
import { Platform, Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { Text } from "../../src/components/ui/Text";
import { SPACE } from "../../src/constants/theme";
import { createStylesHook } from "../../src/hooks/createStylesHook";
import { useDeviceSimulation } from "../deviceSimulation";
import { AccountSection } from "./AccountSection";
import { BusinessRegistrySection } from "./BusinessRegistrySection";
import { DeviceSection } from "./DeviceSection";
import { EntranceCodeSection } from "./EntranceCodeSection";
import { PushSection } from "./PushSection";
import { SensorSections } from "./SensorSections";

const MIN_SIDE_BY_SIDE_WIDTH = 760;

function PanelSections() {
  const styles = useStyles();
  return (
    <ScrollView style={styles.sections} contentContainerStyle={styles.sectionsContent}>
      <AccountSection />
      {Platform.OS === "web" && <EntranceCodeSection />}
      {Platform.OS === "web" && <SensorSections />}
      <PushSection />
      <BusinessRegistrySection />
      <DeviceSection />
    </ScrollView>
  );
}

/** Beside the app in a wide window; at phone size, a strip above the app that expands. */
export function DevPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isHidden = useDeviceSimulation((state) => state.isPanelHidden);
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  if (isHidden) return children;

  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      {!isWide && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.strip}
        >
          <Text variant="tag" color="textMuted" align="center">
            Dev panel
          </Text>
        </Pressable>
      )}
      {(isWide || isExpanded) && <PanelSections />}
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row-reverse" },
  phone: { width: 390 },
  strip: {
    paddingTop: (initialWindowMetrics?.insets.top ?? 0) + SPACE.xs,
    paddingBottom: SPACE.xs,
    backgroundColor: colors.neutralSoft,
  },
  sections: { flex: 1, backgroundColor: colors.neutralSoft },
  sectionsContent: { padding: SPACE.lg },
}));
