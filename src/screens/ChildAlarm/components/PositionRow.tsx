import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SHARE_TILES } from "../../../components/safety/shareTiles";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useLiveMapState } from "../../../hooks/api/useChildLocation";
import {
  formatAccuracy,
  formatCoordinates,
  formatPositionTime,
  type UnlocatedStatus,
} from "../../../utils/childLocation";
import { containsPoint, MAP_BOUNDS } from "../../../utils/map/geography";
import { PositionPreview } from "./PositionPreview";

function UnlocatedRow({ status }: { status: UnlocatedStatus | "loading" | "failed" }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="locate" tone={status === "waiting" ? "warning" : "neutral"} />}
      title={t(`alarm.guardian.position.${status}.title`)}
      caption={t(`alarm.guardian.position.${status}.message`)}
    />
  );
}

/** The child's position on a small map, or the reason why there is none. */
export function PositionRow({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, location, state, isDisconnected } = useLiveMapState(childId);

  if (!location) return <UnlocatedRow status={query.isError ? "failed" : "loading"} />;
  if (!("position" in state)) return <UnlocatedRow status={state.status} />;

  const { position } = state;
  const coordinates = formatCoordinates(position);
  const label = t("safety.liveMap.titleWithName", { name: location.childName });
  const openLiveMap = () => navigation.navigate("LiveMap", { childId });
  return (
    <>
      {containsPoint(MAP_BOUNDS, position) && (
        <PositionPreview
          label={label}
          childName={location.childName}
          state={state}
          onPress={openLiveMap}
        />
      )}
      <ListRow
        leading={<IconTile {...SHARE_TILES[isDisconnected ? "stale" : state.status]} />}
        title={t(`safety.liveMap.${isDisconnected ? "disconnected" : state.status}`)}
        caption={[formatPositionTime(position), formatAccuracy(position), coordinates].join("\n")}
        onPress={openLiveMap}
      />
    </>
  );
}
