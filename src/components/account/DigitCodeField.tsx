import { useState, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Field, type FieldProps } from "../forms/Field";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { DASHED_BORDER, RADIUS } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useThemeScheme } from "../../hooks/useColors";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "../../utils/account/signIn";

/** One invisible input covers the six boxes, so paste and autofill work as in any field. */
export function DigitCodeField({
  label,
  hint,
  error,
  value,
  onChange,
  autoFocus = true,
  ref,
}: FieldProps<string> & { autoFocus?: boolean; ref: Ref<TextInput> }) {
  const styles = useStyles();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, isFocused && index === value.length && styles.activeBox]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          autoFocus={autoFocus}
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          value={value}
          onChangeText={(text) => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  activeBox: { ...DASHED_BORDER, borderColor: colors.primary, backgroundColor: colors.primarySoft },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: "transparent" },
}));
