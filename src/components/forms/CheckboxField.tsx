import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CheckMark } from "../ui/CheckMark";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Field, type FieldProps } from "./Field";

interface CheckboxFieldProps extends FieldProps<boolean> {
  /** A TextButton that opens what is being agreed to. */
  action?: ReactNode;
}

export function CheckboxField({ label, error, value, onChange, action }: CheckboxFieldProps) {
  return (
    <Field isLabelHidden label={label} error={error}>
      <Row gap="sm">
        <Touchable
          role="checkbox"
          aria-checked={value}
          onPress={() => onChange(!value)}
          style={styles.checkbox}
        >
          <Row gap="sm">
            <CheckMark isChecked={value} />
            <Text variant="secondary" weight="semiBold">
              {label}
            </Text>
          </Row>
        </Touchable>
        {action}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ checkbox: { flex: 1 } });
