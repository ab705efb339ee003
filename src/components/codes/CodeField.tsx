import { t } from "i18next";
import { Platform, StyleSheet } from "react-native";
import { FONT_FAMILY, TYPOGRAPHY } from "../../constants/theme";
import { formatCodeInput, isCompleteCode } from "../../utils/account/singleUseCodes";
import { TextField, type TextFieldProps } from "../forms/TextField";

/** The `validate` function of a CodeField. */
export function validateCode(code: string): string | undefined {
  return isCompleteCode(code) ? undefined : t("linking.code.incomplete");
}

/** The input for a pairing code or an invite code. It also takes a pasted invitation. */
export function CodeField({ onChange, ...props }: TextFieldProps) {
  return (
    <TextField
      // These keyboards are Latin only, and compose no text that formatting would interrupt.
      keyboardType={Platform.OS === "android" ? "visible-password" : "ascii-capable"}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      placeholder="XXXXX-XXXXX"
      style={styles.input}
      onChange={(text) => onChange(formatCodeInput(text))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: TYPOGRAPHY.title.fontSize,
    letterSpacing: 2,
    textAlign: "center",
  },
});
