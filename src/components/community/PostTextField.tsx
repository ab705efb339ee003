import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatNumber } from "../../utils/money";
import { TextField, type TextFieldProps } from "../forms/TextField";

export function PostTextField(props: TextFieldProps & { maxLength: number }) {
  const { t } = useTranslation();
  const hint = t("community.post.length", {
    length: formatNumber(props.value.length),
    limit: formatNumber(props.maxLength),
  });
  return <TextField multiline hint={hint} style={styles.input} {...props} />;
}

const styles = StyleSheet.create({ input: { minHeight: 168 } });
