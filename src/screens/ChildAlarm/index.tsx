import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getUsableData } from "../../cache/getUsableData";
import { ChildFormSheet } from "../../components/family/ChildFormSheet";
import { Card } from "../../components/ui/Card";
import { Column } from "../../components/ui/Flex";
import { SPACE } from "../../constants/theme";
import { useChildAlarm, useMarkAlarmOpened } from "../../hooks/api/useAlarm";
import { useChild } from "../../hooks/api/useHousehold";
import { useNow } from "../../hooks/time/useNow";
import { useSheet } from "../../hooks/useSheet";
import type { ScreenProps } from "../../types/navigation";
import { getAlarmPhase } from "../../utils/childAlarm";
import { countSeconds } from "../../utils/durations";
import { AlarmFailureBanner } from "./components/AlarmFailureBanner";
import { AlarmHeader, CARD_OVERLAP, HEADER_APPEARANCES } from "./components/AlarmHeader";
import { CallButtons } from "./components/CallButtons";
import { PositionRow } from "./components/PositionRow";
import { ScheduleRows } from "./components/ScheduleRows";

export function ChildAlarmScreen({ route }: ScreenProps<"ChildAlarm">) {
  const { childId } = route.params;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const childSheet = useSheet();
  const query = useChildAlarm(childId);
  const data = getUsableData(query);
  useMarkAlarmOpened(childId, data?.alarm?.id);

  // The household is cached offline, so the call buttons need no response.
  const { child } = useChild(childId);
  const childName = data?.childName ?? child?.name ?? "";
  const childPhone = data?.childPhone ?? child?.phone ?? null;

  const elapsedSeconds = countSeconds(query.dataUpdatedAt, useNow(1000).getTime());
  const alarm = data?.alarm
    ? { ...data.alarm, ageSeconds: data.alarm.ageSeconds + elapsedSeconds }
    : null;
  const { color } = HEADER_APPEARANCES[getAlarmPhase(alarm)];

  return (
    <Column fill>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: color }} />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <AlarmHeader childName={childName} alarm={alarm}>
          <CallButtons
            childName={childName}
            childPhone={childPhone}
            screenColor={color}
            canAddPhone={child !== undefined}
            onAddPhone={childSheet.open}
          />
        </AlarmHeader>
        <Column gap="md" style={styles.content}>
          {query.error && <AlarmFailureBanner error={query.error} />}
          <Card variant="list">
            <PositionRow childId={childId} />
            <ScheduleRows childId={childId} />
          </Card>
        </Column>
      </ScrollView>
      <ChildFormSheet child={child} {...childSheet.props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -CARD_OVERLAP, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
});
