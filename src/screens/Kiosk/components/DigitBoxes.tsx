import { useTranslation } from "react-i18next";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { DIGIT_COUNT } from "../useKioskEntry";
import { useKioskLayout } from "../useKioskLayout";

export function DigitBoxes({ digits }: { digits: string }) {
  const { t } = useTranslation();
  const { scale, scaleText } = useKioskLayout();
  const styles = useStyles();
  const sizeStyle = { width: 60 * scale, height: 68 * scale, borderRadius: RADIUS.button * scale };
  return (
    <Row
      accessible
      role="group"
      aria-label={t("kiosk.digitCount", { digitCount: digits.length })}
      justify="center"
      style={{ gap: SPACE.md * scale }}
    >
      {Array.from({ length: DIGIT_COUNT }, (_value, index) => (
        <Column
          key={index}
          align="center"
          justify="center"
          style={[styles.box, sizeStyle, index === digits.length && styles.current]}
        >
          <Text weight="bold" {...scaleText(30)}>
            {digits[index]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    borderWidth: 1,
    borderStyle: "solid",
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { ...DASHED_BORDER, borderColor: colors.primary },
}));
