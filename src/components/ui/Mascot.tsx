import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { MASCOT_COLORS, MASCOT_PATHS } from "../../constants/mascot";
import { useColors, useThemeScheme } from "../../hooks/useColors";

/** A map pin in a school cap, on the dashed path to the academy. */
export function Mascot({ size = 132 }: { size?: number }) {
  const colors = useColors();
  const outlineColor = MASCOT_COLORS.outline[useThemeScheme()];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path
            d={MASCOT_PATHS.trail}
            stroke={colors.primary}
            strokeWidth={3}
            strokeDasharray="3 8"
          />
          <G stroke={outlineColor} strokeWidth={4}>
            <Path d={MASCOT_PATHS.body} fill={MASCOT_COLORS.face} />
            <Path d={MASCOT_PATHS.cap} fill={MASCOT_COLORS.cap} />
          </G>
          <Path d={MASCOT_PATHS.mouth} stroke={MASCOT_COLORS.feature} strokeWidth={3.5} />
        </G>
        <Path d={MASCOT_PATHS.eyes} fill={MASCOT_COLORS.feature} />
        <Path d={MASCOT_PATHS.cheeks} fill={MASCOT_COLORS.cheek} />
      </Svg>
    </View>
  );
}
