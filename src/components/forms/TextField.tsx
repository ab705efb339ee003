import { useState, type ReactNode, type Ref } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { MAX_FONT_SCALE, SPACE, TYPOGRAPHY } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useColors, useThemeScheme } from "../../hooks/useColors";
import type { IconName } from "../../types/icons";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Field, type FieldProps } from "./Field";
import { useInputBoxStyle } from "./useInputBoxStyle";

export interface TextFieldProps
  extends
    FieldProps<string>,
    Omit<TextInputProps, "value" | "onChange" | "onChangeText" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  onBlur?: () => void;
  icon?: IconName;
  /** Shown after the text, such as "원". */
  unit?: string;
  /** Buttons at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  onChange,
  onBlur,
  icon,
  unit,
  trailing,
  maxLength,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: error !== undefined });
  // iOS counts each jamo as an added character, so a full input could not complete its last syllable.
  const hasExtraCharacter = Platform.OS === "ios" && inputProps.value.length === maxLength;

  function handleChangeText(text: string) {
    if (hasExtraCharacter && text.length > maxLength) return;
    onChange(text);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={hasExtraCharacter ? maxLength + 1 : maxLength}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text variant="caption" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 120, lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: "top" },
  unit: { flexShrink: 0 },
}));
