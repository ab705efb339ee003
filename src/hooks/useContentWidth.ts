import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH } from "../constants/theme";

/** On a tablet, a screen's content is a centered column with `sideMargin` on each side. */
export function useContentWidth() {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH);
  return { width, sideMargin: (windowWidth - width) / 2 };
}
