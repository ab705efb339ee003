import { StyleSheet } from "react-native";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { convertToHours } from "../../utils/listing/timetableLayout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import type { GridBlock } from "./types";

const LINE_HEIGHT = 14;
const VERTICAL_INSET = 8;

interface WeekGridBlockProps {
  block: GridBlock;
  firstHour: number;
  hourHeight: number;
  dayWidth: number;
  /** The block's position among those that it overlaps. */
  columnIndex: number;
  columnCount: number;
}

export function WeekGridBlock({
  block,
  firstHour,
  hourHeight,
  dayWidth,
  columnIndex,
  columnCount,
}: WeekGridBlockProps) {
  const colors = useColors();
  const tone = block.isCancelled ? "neutral" : block.tone;
  const startHour = convertToHours(block.start);
  const height = Math.max(
    (convertToHours(block.end) - startHour) * hourHeight,
    LINE_HEIGHT + VERTICAL_INSET,
  );
  const lineCount = Math.floor((height - VERTICAL_INSET) / LINE_HEIGHT);
  const hasCaption = Boolean(block.caption) && lineCount > 1;
  const captionLineCount = lineCount > 4 ? 2 : 1;
  // Without padding, a seventh of the smallest phone still fits three Hangul syllables.
  const isNarrow = dayWidth / columnCount < MIN_TOUCH_SIZE;
  const textProps = {
    variant: "tag",
    align: isNarrow ? "center" : undefined,
    color: `${tone}Text`,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;

  return (
    <Touchable
      aria-label={block.description}
      onPress={block.onPress}
      style={[
        styles.block,
        {
          top: (startHour - firstHour) * hourHeight,
          height,
          left: `${(100 * columnIndex) / columnCount}%`,
          width: `${100 / columnCount}%`,
          paddingHorizontal: isNarrow ? 0 : SPACE.xs,
          backgroundColor: colors[`${tone}Soft`],
          borderColor: block.isFlagged ? colors.dangerText : colors.surface,
        },
      ]}
    >
      <Text
        {...textProps}
        numberOfLines={hasCaption ? lineCount - captionLineCount : lineCount}
        style={[styles.text, block.isCancelled && styles.cancelled]}
      >
        {block.title}
      </Text>
      {hasCaption && (
        <Text {...textProps} weight="regular" numberOfLines={captionLineCount} style={styles.text}>
          {block.caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    minWidth: 0,
    minHeight: 0,
    justifyContent: "flex-start",
    paddingTop: 3,
    borderWidth: 1.5,
    borderRadius: RADIUS.tag,
    overflow: "hidden",
  },
  text: { fontSize: 11, lineHeight: LINE_HEIGHT },
  cancelled: { textDecorationLine: "line-through" },
});
