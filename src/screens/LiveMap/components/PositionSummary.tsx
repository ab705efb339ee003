import { setStringAsync as copyToClipboard } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { IconButton } from "../../../components/ui/IconButton";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { showSuccessToast } from "../../../state/toast";
import {
  formatAccuracy,
  formatCoordinates,
  formatPositionTime,
  type LocatedState,
} from "../../../utils/childLocation";
import { formatDuration } from "../../../utils/durations";

const APPEARANCES = {
  live: { icon: "radio", tone: "success", noteKey: "auditNote" },
  stale: { icon: "warning", tone: "warning", noteKey: "staleNote" },
  paused: { icon: "warning", tone: "warning", noteKey: "pausedNote" },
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
  const coordinates = formatCoordinates(position);

  async function copyCoordinates() {
    await copyToClipboard(coordinates);
    showSuccessToast(t("safety.liveMap.coordinatesCopied"));
  }

  return (
    <>
      <ListRow
        leading={<IconTile {...tile} />}
        title={t(`safety.liveMap.${status}`)}
        caption={`${formatPositionTime(position)}\n${coordinates}`}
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
        <Tag icon="locate" label={formatAccuracy(position)} />
        <Tag
          icon="time-outline"
          label={t("safety.liveMap.remaining", { duration: formatDuration(remainingSeconds) })}
        />
      </Row>
      <Footnote>{t(`safety.liveMap.${noteKey}`)}</Footnote>
    </>
  );
}
