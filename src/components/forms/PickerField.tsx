import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { Column } from "../ui/Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Field, type FieldLabelProps } from "./Field";
import { useInputBoxStyle } from "./useInputBoxStyle";

export interface PickerLabelProps extends FieldLabelProps {
  placeholder?: string;
}

interface PickerFieldProps extends PickerLabelProps {
  valueText: string | null;
  icon?: IconName;
  onPress: () => void;
}

/** An input box that shows a chosen value and opens its picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = "chevron-down",
  onPress,
  ...labelProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle({ hasError: labelProps.error !== undefined });
  const text = valueText ?? placeholder ?? t("forms.select");

  return (
    <Field {...labelProps}>
      <Touchable aria-label={`${labelProps.label}: ${text}`} onPress={onPress} style={boxStyle}>
        <Column fill style={styles.value}>
          <Text color={valueText === null ? "textMuted" : "text"}>{text}</Text>
        </Column>
        <Icon name={icon} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { paddingVertical: SPACE.sm } });
