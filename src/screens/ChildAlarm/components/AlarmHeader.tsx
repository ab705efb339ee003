import Ionicons from "@expo/vector-icons/Ionicons";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { FullScreenText } from "../../../components/safety/FullScreen";
import { DisplayHeading } from "../../../components/ui/DisplayHeading";
import { Column } from "../../../components/ui/Flex";
import { Touchable } from "../../../components/ui/Touchable";
import { FULL_SCREEN_COLORS, MAX_COMPACT_FONT_SCALE, SPACE } from "../../../constants/theme";
import { formatAlarmSummary, getAlarmPhase } from "../../../utils/childAlarm";
import { formatSubjectName } from "../../../utils/family/childNames";

/** How far the first card reaches into the header. */
export const CARD_OVERLAP = 28;

export const HEADER_APPEARANCES = {
  active: { icon: "megaphone", color: FULL_SCREEN_COLORS.alarm },
  stopped: { icon: "volume-mute", color: FULL_SCREEN_COLORS.alarmStopped },
  safe: { icon: "shield-checkmark", color: FULL_SCREEN_COLORS.alarmSafe },
} as const;

interface AlarmHeaderProps {
  childName: string;
  /** Null until it has loaded. */
  alarm: Schemas["Alarm"] | null;
  children: ReactNode;
}

export function AlarmHeader({ childName, alarm, children }: AlarmHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = getAlarmPhase(alarm);
  const { icon, color } = HEADER_APPEARANCES[phase];

  return (
    <Column gap="xl" style={[styles.header, { backgroundColor: color }]}>
      <Touchable
        aria-label={t("common.back")}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      >
        <Ionicons aria-hidden name="chevron-back" size={23} color={FULL_SCREEN_COLORS.text} />
      </Touchable>
      <Column aria-live="polite" gap="sm" align="center">
        <Ionicons aria-hidden name={icon} size={56} color={FULL_SCREEN_COLORS.text} />
        <Column justify="center" style={styles.headingFrame}>
          <DisplayHeading
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.heading}
          >
            {alarm
              ? t(`alarm.guardian.${phase}`, { name: formatSubjectName(childName) })
              : t("alarm.guardian.title")}
          </DisplayHeading>
        </Column>
        {/* The space keeps the line's height, so that no button moves when the alarm has loaded. */}
        <FullScreenText>{alarm ? formatAlarmSummary(alarm) : "\u00a0"}</FullScreenText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.xxl, paddingHorizontal: SPACE.xl, paddingBottom: CARD_OVERLAP + 32 },
  backButton: { position: "absolute", top: 6, left: SPACE.xs, zIndex: 1, alignItems: "center" },
  // Two lines, so that no button moves when a longer heading replaces the first.
  headingFrame: { minHeight: 72 },
  heading: { fontSize: 28, lineHeight: 36, color: FULL_SCREEN_COLORS.text },
});
