import { fieldLimits } from "../../api/fieldLimits";
import { TextField, type TextFieldProps } from "../forms/TextField";

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      maxLength={fieldLimits.requestSignInCode.email}
      {...props}
    />
  );
}
