import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE, type ColorName } from "../../constants/theme";
import type { Action } from "../../hooks/useAction";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps extends Pick<ViewProps, "role" | "aria-label" | "aria-checked"> {
  title: string;
  titleColor?: ColorName;
  caption?: string;
  /** Truncates a caption that a user wrote. */
  maxCaptionLineCount?: number;
  /** Tags that follow the caption. */
  tags?: ReactNode;
  leading?: ReactNode;
  /** A row with `onPress` must not hold another control here. */
  trailing?: ReactNode;
  onPress?: Action;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  caption,
  maxCaptionLineCount,
  tags,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text weight="semiBold" color={titleColor}>
          {title}
        </Text>
        <Row wrap gap="xs">
          {caption !== undefined && (
            <Text variant="caption" color="textMuted" numberOfLines={maxCaptionLineCount}>
              {caption}
            </Text>
          )}
          {tags}
        </Row>
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: 10,
  },
});
