import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useContentWidth } from "../../hooks/useContentWidth";
import { reserveFooterHeight } from "../../state/toast";
import { Column, Row } from "../ui/Flex";
import { IconButton } from "../ui/IconButton";
import { SurfaceContext } from "../ui/SurfaceContext";
import { Text } from "../ui/Text";
import { ContentInsetContext } from "./ContentInsetContext";
import { FooterHeightContext } from "./FooterHeightContext";

interface StackScreenProps {
  title?: string;
  /** IconButtons or a TextButton, at the end of the header. */
  actions?: ReactNode;
  /** The screen's main buttons, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen. Put a ScrollContent or a PagedList inside. */
export function StackScreen({ title, actions, footer, children }: StackScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sideMargin } = useContentWidth();
  const navigation = useNavigation();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useFocusEffect(useCallback(() => reserveFooterHeight(footerHeight), [footerHeight]));

  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <Row style={[styles.header, { marginHorizontal: sideMargin }]}>
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Column fill>
          {title !== undefined && (
            <Text role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      <ContentInsetContext value={SPACE.xxl + (footer ? 0 : insets.bottom)}>
        <FooterHeightContext value={footerHeight}>
          <Column fill style={{ marginHorizontal: sideMargin }}>
            {children}
          </Column>
        </FooterHeightContext>
      </ContentInsetContext>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Column
            gap="sm"
            onLayout={({ nativeEvent }) =>
              setMeasuredFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
            style={[
              styles.footer,
              { paddingHorizontal: sideMargin + SPACE.lg, paddingBottom: insets.bottom + SPACE.md },
            ]}
          >
            <SurfaceContext value>{footer}</SurfaceContext>
          </Column>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { minHeight: 56, paddingLeft: SPACE.xs, paddingRight: SPACE.md },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
