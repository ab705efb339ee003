import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { useLiveMapState } from "../../hooks/api/useChildLocation";
import { useProfile } from "../../hooks/api/useProfile";
import type { ScreenProps } from "../../types/navigation";
import { AlarmBanner } from "./components/AlarmBanner";
import { AskToShareButton } from "./components/AskToShareButton";
import { PositionMap } from "./components/PositionMap";
import { PositionSummary } from "./components/PositionSummary";
import { UnlocatedContent } from "./components/UnlocatedContent";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={320} />
    <ListCardShape rowCount={1} />
  </>
);

export function LiveMapScreen({ navigation, route }: ScreenProps<"LiveMap">) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { query, location, state, isDisconnected } = useLiveMapState(childId);
  // Started here so that it loads in parallel with the location. GuardianPhoneCard shares it.
  useProfile();

  // Without a position, only the alarm screen helps the guardian.
  const isAlarmUnlocated = Boolean(location?.alarmAt) && !location?.position;
  useEffect(() => {
    if (isAlarmUnlocated && navigation.isFocused()) navigation.popTo("ChildAlarm", { childId });
  }, [isAlarmUnlocated, navigation, childId]);

  if (!location) {
    return <ScreenFallback title={t("safety.liveMap.title")} query={query} skeleton={SKELETON} />;
  }

  const title = t("safety.liveMap.titleWithName", { name: location.childName });
  const alarmBanner = location.alarmAt !== null && (
    <AlarmBanner
      alarmAt={location.alarmAt}
      onOpen={() => navigation.popTo("ChildAlarm", { childId })}
    />
  );

  if ("position" in state) {
    return (
      <StackScreen
        title={title}
        footer={
          <>
            {alarmBanner}
            <PositionSummary state={state} isDisconnected={isDisconnected} />
          </>
        }
      >
        <PositionMap key={childId} label={title} childName={location.childName} state={state} />
      </StackScreen>
    );
  }

  const canAsk = state.status === "notSharing" || state.status === "ended";
  return (
    <StackScreen
      title={title}
      footer={canAsk && <AskToShareButton key={childId} childId={childId} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {alarmBanner}
        <StaleDataBanner query={query} />
        <UnlocatedContent childId={childId} status={state.status} endedAt={location.endedAt} />
      </ScrollContent>
    </StackScreen>
  );
}
