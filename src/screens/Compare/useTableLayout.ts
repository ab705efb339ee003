import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, SPACE } from "../../constants/theme";

export const TABLE_PADDING = 6;

const LABEL_WIDTH = 62;
const MIN_CELL_WIDTH = 88;

/** The mean advance of a bold amount's digits and separators, in em. */
const AMOUNT_CHARACTER_WIDTH = 0.62;

/**
 * A row's label is beside its cells where they have room, and above them otherwise. Every column
 * and label therefore stays on screen, with no horizontal scrolling.
 */
export function useTableLayout(columnCount: number) {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  const tableWidth = window.width - 2 * (SPACE.lg + TABLE_PADDING);
  const isLabelBeside = (LABEL_WIDTH + columnCount * MIN_CELL_WIDTH) * fontScale <= tableWidth;
  const labelWidth = isLabelBeside ? LABEL_WIDTH * fontScale : 0;
  const textWidth = (tableWidth - labelWidth) / columnCount - SPACE.xs;

  /** One size for a whole row, at which its longest amount fits on one line. */
  function fitFontSize(amountTexts: string[], preferredSize: number): number {
    const characterCount = Math.max(...amountTexts.map((text) => text.length));
    return Math.min(
      preferredSize,
      textWidth / (characterCount * AMOUNT_CHARACTER_WIDTH * fontScale),
    );
  }

  return { isLabelBeside, labelWidth, fitFontSize };
}
