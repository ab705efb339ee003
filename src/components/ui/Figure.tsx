import { MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { Row } from "./Flex";
import { Text } from "./Text";

interface FigureProps {
  value: string;
  unit?: string;
  isCentered?: boolean;
}

/** The one large number of a hero card. */
export function Figure({ value, unit, isCentered }: FigureProps) {
  return (
    <Row accessible wrap gap="xs" align="baseline" justify={isCentered ? "center" : "flex-start"}>
      <Text variant="figure" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </Text>
      {unit !== undefined && (
        <Text weight="semiBold" color="textMuted">
          {unit}
        </Text>
      )}
    </Row>
  );
}
