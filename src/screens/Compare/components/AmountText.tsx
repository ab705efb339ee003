import { Text } from "../../../components/ui/Text";
import { TYPOGRAPHY } from "../../../constants/theme";
import { useTableLayout } from "../useTableLayout";

interface AmountTextProps {
  text: string;
  columnCount: number;
  isEditable?: boolean;
}

export function AmountText({ text, columnCount, isEditable = false }: AmountTextProps) {
  const { fitFontSize } = useTableLayout(columnCount);
  return (
    <Text
      variant="secondary"
      color={isEditable ? "primaryText" : "text"}
      align="center"
      isTabular
      style={{
        fontSize: fitFontSize(text, TYPOGRAPHY.secondary.fontSize),
        textDecorationLine: isEditable ? "underline" : "none",
      }}
    >
      {text}
    </Text>
  );
}
