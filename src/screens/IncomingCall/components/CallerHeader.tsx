import Ionicons from "@expo/vector-icons/Ionicons";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FullScreenText } from "../../../components/safety/FullScreen";
import { Column } from "../../../components/ui/Flex";
import { FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";
import { useElapsedSeconds } from "../../../hooks/time/useElapsedSeconds";
import { formatTimer } from "../../../utils/durations";

function CallTimer() {
  return formatTimer(useElapsedSeconds());
}

export function CallerHeader({
  callerName,
  isRinging,
}: {
  callerName: string;
  isRinging: boolean;
}) {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="xs" style={styles.header}>
      <FullScreenText variant="title" weight="regular" isTabular style={styles.muted}>
        {isRinging ? t("safety.call.incoming") : <CallTimer />}
      </FullScreenText>
      <FullScreenText role="heading" variant="figure" weight="semiBold" numberOfLines={2}>
        {callerName}
      </FullScreenText>
      <FullScreenText style={styles.muted}>{t("safety.call.mobile")}</FullScreenText>
      {isRinging && (
        <View aria-hidden style={styles.avatar}>
          <Ionicons name="person" size={64} color={FULL_SCREEN_COLORS.textMuted} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, paddingTop: "12%" },
  muted: { color: FULL_SCREEN_COLORS.textMuted },
  avatar: {
    width: 128,
    height: 128,
    alignItems: "center",
    justifyContent: "center",
    marginTop: SPACE.xxl * 2,
    borderRadius: RADIUS.pill,
    backgroundColor: FULL_SCREEN_COLORS.control,
  },
});
