import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useColors, useThemeScheme } from "../../hooks/useColors";

const FACE_COLOR = "#ffffff";
const FEATURE_COLOR = "#33364f";
const CAP_COLOR = "#f4b73f";
const CHEEK_COLOR = "#ffcfb0";
const OUTLINE_COLORS = { light: FEATURE_COLOR, dark: "#5b6185" };

/** A map pin in a school cap, on the dashed path to the academy. */
export function Mascot({ size = 132 }: { size?: number }) {
  const colors = useColors();
  const outlineColor = OUTLINE_COLORS[useThemeScheme()];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path
            d="M6 108q12-8 26-2t28 4 28-2 26-4"
            stroke={colors.primary}
            strokeWidth={3}
            strokeDasharray="3 8"
          />
          <G stroke={outlineColor} strokeWidth={4}>
            <Path
              d="M60 102C46 86 27 66 27 44a33 33 0 0 1 66 0c0 22-19 42-33 58z"
              fill={FACE_COLOR}
            />
            <Path d="M30 31a32.7 32.7 0 0 1 60 0zM90 31h13" fill={CAP_COLOR} />
          </G>
          <Path d="M52 58q8 8 16 0" stroke={FEATURE_COLOR} strokeWidth={3.5} />
        </G>
        <Circle cx={49} cy={46} r={3.6} fill={FEATURE_COLOR} />
        <Circle cx={71} cy={46} r={3.6} fill={FEATURE_COLOR} />
        <Circle cx={41} cy={56} r={4.4} fill={CHEEK_COLOR} />
        <Circle cx={79} cy={56} r={4.4} fill={CHEEK_COLOR} />
      </Svg>
    </View>
  );
}
