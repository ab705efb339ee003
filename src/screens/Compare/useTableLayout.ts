import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, SPACE } from "../../constants/theme";
import { useContentWidth } from "../../hooks/useContentWidth";
import { sumBy } from "../../utils/collections";

export const TABLE_PADDING = 6;

const LABEL_WIDTH = 72;
const MIN_CELL_WIDTH = 86;

const MIN_AMOUNT_GAP = 10;
const TYPICAL_AMOUNT_TEXT = "000,000";
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.28;

function measureAmountEm(text: string): number {
  return sumBy(Array.from(text), (character) =>
    character === "," ? SEPARATOR_WIDTH_EM : DIGIT_WIDTH_EM,
  );
}

/**
 * A row's label is beside its cells where they have room, and above them otherwise. Every column
 * and label therefore stays on screen, with no horizontal scrolling.
 */
export function useTableLayout(columnCount: number) {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  const tableWidth = useContentWidth().width - 2 * (SPACE.lg + TABLE_PADDING);
  const isLabelBeside = (LABEL_WIDTH + columnCount * MIN_CELL_WIDTH) * fontScale <= tableWidth;
  const labelWidth = isLabelBeside ? LABEL_WIDTH * fontScale : 0;
  const textWidth = (tableWidth - labelWidth) / columnCount - MIN_AMOUNT_GAP;

  /** Amounts of up to six digits share one size. A longer one shrinks to fit on one line. */
  function fitFontSize(amountText: string, preferredSize: number): number {
    const widthEm = Math.max(measureAmountEm(amountText), measureAmountEm(TYPICAL_AMOUNT_TEXT));
    return Math.min(preferredSize, textWidth / (widthEm * fontScale));
  }

  return { isLabelBeside, labelWidth, fitFontSize };
}
