import { useTranslation } from "react-i18next";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { RADIUS } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { useKioskLayout } from "../useKioskLayout";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ isDisabled, onDigit, onDelete }: KeypadProps) {
  const { t } = useTranslation();
  const { scale, scaleText } = useKioskLayout();
  const styles = useStyles();
  const gapStyle = { gap: 10 * scale };
  const keyProps = {
    disabled: isDisabled,
    style: [styles.key, { borderRadius: RADIUS.hero * scale }],
  };

  function renderDigitKey(digit: string) {
    return (
      <Touchable key={digit} onPress={() => onDigit(digit)} {...keyProps}>
        <Text weight="semiBold" {...scaleText(30)}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column fill style={gapStyle}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} fill align="stretch" style={gapStyle}>
          {digits.map(renderDigitKey)}
        </Row>
      ))}
      <Row fill align="stretch" style={gapStyle}>
        <Column fill />
        {renderDigitKey("0")}
        <Touchable aria-label={t("kiosk.deleteDigit")} onPress={onDelete} {...keyProps}>
          <Icon name="backspace-outline" size={28 * scale} />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: { flex: 1, alignItems: "center", backgroundColor: colors.surface },
}));
