import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { setStringAsync as copyToClipboard } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DASHED_BORDER, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useNow } from "../../hooks/time/useNow";
import type { Action } from "../../hooks/useAction";
import { useDeviceServices } from "../../services/DeviceServices";
import { showSuccessToast } from "../../state/toast";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Flex";
import { IconButton } from "../ui/IconButton";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { formatRemainingTime } from "./formatRemainingTime";
import { QrCode } from "./QrCode";

interface IssuedCodePanelProps {
  issuedCode: { code: string; expiresAt: string };
  hasQrCode?: boolean;
  /** Adds the copy and share buttons. The message must contain the code. */
  shareMessage?: string;
  onReissue: Action;
}

/** Shows a single-use code until it expires, and then offers a new one. */
export function IssuedCodePanel(props: IssuedCodePanelProps) {
  const { issuedCode, hasQrCode, shareMessage, onReissue } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { systemApps } = useDeviceServices();
  const remainingSeconds = differenceInSeconds(issuedCode.expiresAt, useNow(1000));

  async function copyCode() {
    await copyToClipboard(issuedCode.code);
    showSuccessToast(t("linking.code.copied"));
  }

  if (remainingSeconds <= 0) {
    return (
      <Column gap="md">
        <Banner icon="time-outline" message={t("linking.code.expired")} />
        <Button icon="refresh" label={t("linking.code.reissue")} onPress={onReissue} />
      </Column>
    );
  }
  return (
    <Column gap="md">
      <Column gap="md" align="center" style={styles.frame}>
        {hasQrCode && (
          <View accessible role="img" aria-label={t("linking.code.qrCode")} style={styles.qrCode}>
            <QrCode value={issuedCode.code} size={176} />
          </View>
        )}
        <Text selectable isTabular variant="display" align="center" style={styles.code}>
          {issuedCode.code}
        </Text>
        <Tag icon="time-outline" tone="primary" label={formatRemainingTime(remainingSeconds)} />
      </Column>
      {shareMessage !== undefined && (
        <Row gap="sm">
          <IconButton
            variant="dashed"
            icon="copy-outline"
            label={t("linking.code.copy")}
            onPress={copyCode}
          />
          <Button
            fill
            icon="share-outline"
            label={t("linking.code.share")}
            onPress={() => systemApps.shareText(shareMessage)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    ...DASHED_BORDER,
    padding: SPACE.xl,
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  qrCode: { borderRadius: RADIUS.input, overflow: "hidden" },
  code: { letterSpacing: 1.5 },
}));
