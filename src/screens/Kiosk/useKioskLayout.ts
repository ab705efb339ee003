import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_COMPACT_FONT_SCALE, TYPOGRAPHY } from "../../constants/theme";

/** The areas in which the kiosk's parts have their unscaled sizes. */
const PORTRAIT_SIZE = { width: 390, height: 760 };
const LANDSCAPE_SIZE = { width: 780, height: 400 };

/** The kiosk does not scroll, so its sizes are multiplied by `scale` to fill any device. */
export function useKioskLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const baseSize = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const scale = Math.min(
    (width - insets.left - insets.right) / baseSize.width,
    (height - insets.top - insets.bottom) / baseSize.height,
  );

  /** The props of a Text that follows the layout's scale. */
  function scaleText(fontSize: number) {
    const scaledSize = Math.max(TYPOGRAPHY.caption.fontSize, fontSize * scale);
    return {
      maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
      style: { fontSize: scaledSize, lineHeight: scaledSize * 1.3 },
    };
  }

  return { isLandscape, insets, scale, scaleText };
}
