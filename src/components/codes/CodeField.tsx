import { t } from "i18next";
import { StyleSheet } from "react-native";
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
      // Unlike ascii-capable, this type opens a Latin layout on Android too.
      keyboardType="email-address"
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
