import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "../ui/Flex";
import { IconButton } from "../ui/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

/** A search box whose label is also its placeholder. */
export function SearchField({ trailing, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        <Row style={styles.buttons}>
          {props.value !== "" && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={t("forms.clear")}
              onPress={() => props.onChange("")}
            />
          )}
          {trailing}
        </Row>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ buttons: { marginRight: -10 } });
