import { addSeconds } from "date-fns/addSeconds";
import { setStringAsync as copyToClipboard } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { IconButton } from "../../../components/ui/IconButton";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { showSuccessToast } from "../../../state/toast";
import { formatCoordinates, type LocatedState } from "../../../utils/childLocation";
import { formatAge, formatInstant } from "../../../utils/dates";
import { formatDistance } from "../../../utils/distance";
import { formatDuration } from "../../../utils/durations";

const APPEARANCES = {
  live: { icon: "radio", tone: "success", noteKey: "auditNote" },
  stale: { icon: "warning", tone: "warning", noteKey: "staleNote" },
  disconnected: { icon: "cloud-offline", tone: "warning", noteKey: "disconnectedNote" },
} as const;

interface PositionSummaryProps {
  state: LocatedState;
  /** The guardian's own phone cannot reach the server. */
  isDisconnected: boolean;
}

/** Includes the coordinates, for a call to 112 and for a map that has failed or has no streets. */
export function PositionSummary({ state, isDisconnected }: PositionSummaryProps) {
  const { t } = useTranslation();
  const status = isDisconnected ? "disconnected" : state.status;
  const { noteKey, ...tile } = APPEARANCES[status];
  const { position, remainingSeconds } = state;
  const { at, ageSeconds, accuracyM } = position;
  const coordinates = formatCoordinates(position);
  const receivedAt = t("safety.liveMap.receivedAt", {
    time: formatInstant(at, "time"),
    age: formatAge(at, addSeconds(at, ageSeconds)),
  });

  async function copyCoordinates() {
    await copyToClipboard(coordinates);
    showSuccessToast(t("safety.liveMap.coordinatesCopied"));
  }

  return (
    <>
      <ListRow
        leading={<IconTile {...tile} />}
        title={t(`safety.liveMap.${status}`)}
        caption={`${receivedAt}\n${coordinates}`}
        trailing={
          <IconButton
            icon="copy-outline"
            color="textMuted"
            label={t("safety.liveMap.copyCoordinates")}
            onPress={copyCoordinates}
          />
        }
      />
      <Row wrap gap="sm">
        <Tag
          icon="locate"
          label={
            accuracyM === null
              ? t("safety.liveMap.unknownAccuracy")
              : t("safety.liveMap.accuracy", { distance: formatDistance(accuracyM) })
          }
        />
        <Tag
          icon="time-outline"
          label={t("safety.liveMap.remaining", { duration: formatDuration(remainingSeconds) })}
        />
      </Row>
      <Footnote>{t(`safety.liveMap.${noteKey}`)}</Footnote>
    </>
  );
}
