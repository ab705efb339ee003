import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "../../../components/ui/Flex";
import { COLORS_BY_SCHEME, RADIUS, SPACE } from "../../../constants/theme";

const MIN_FRAME_SIZE = 140;
const MAX_FRAME_SIZE = 232;

/** The dashed frame. It shrinks to the space above the panel, and hides when that is too small. */
export function Viewfinder() {
  const [availableHeight, setAvailableHeight] = useState(0);
  const size = Math.min(MAX_FRAME_SIZE, availableHeight - 2 * SPACE.xxl);
  return (
    <Column
      fill
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      {size >= MIN_FRAME_SIZE && <View style={[styles.frame, { width: size, height: size }]} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 3,
    borderStyle: "dashed",
    borderRadius: RADIUS.sheet,
    borderColor: `${COLORS_BY_SCHEME.dark.text}bb`,
  },
});
