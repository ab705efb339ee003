import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { CheckMark } from "../ui/CheckMark";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Field, type FieldProps } from "./Field";

interface CheckboxFieldProps extends FieldProps<boolean> {
  /** A TextButton that opens what is being agreed to. */
  action?: ReactNode;
}

export function CheckboxField({ label, hint, error, value, onChange, action }: CheckboxFieldProps) {
  return (
    <Row gap="sm">
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.checkbox}
      >
        <Row gap="sm">
          <CheckMark isChecked={value} />
          <Column fill>
            <Field isLabelHidden label={label} hint={hint} error={error}>
              <Text variant="secondary" weight="semiBold">
                {label}
              </Text>
            </Field>
          </Column>
        </Row>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ checkbox: { flex: 1, paddingVertical: SPACE.sm } });
