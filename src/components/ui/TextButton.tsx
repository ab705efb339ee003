import type { ColorName } from "../../constants/theme";
import { Row } from "./Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface TextButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({ label, icon, color = "primaryText", ...props }: TextButtonProps) {
  return (
    <Touchable {...props}>
      <Row gap="xs" justify="center">
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" weight="semiBold" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
