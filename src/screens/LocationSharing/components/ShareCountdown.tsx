import { useTranslation } from "react-i18next";
import { SHARE_TILES } from "../../../components/safety/shareTiles";
import { Figure } from "../../../components/ui/Figure";
import { Column } from "../../../components/ui/Flex";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import { Tag } from "../../../components/ui/Tag";
import { useNow } from "../../../hooks/time/useNow";
import { useOwnShareStatus } from "../../../hooks/useOwnShareStatus";
import { usePositionUpdateStore } from "../../../state/locationShare";
import { formatAge, formatInstant } from "../../../utils/dates";
import { countSeconds, formatTimer } from "../../../utils/durations";

export function ShareCountdown({ endsAtMs }: { endsAtMs: number }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const status = useOwnShareStatus();
  const lastSentAtMs = usePositionUpdateStore((state) => state.lastSentAtMs);

  return (
    <Column gap="xl">
      <Column gap="sm" align="center">
        {status && <Tag {...SHARE_TILES[status]} label={t(`safety.sharing.status.${status}`)} />}
        <Figure
          isCentered
          value={formatTimer(countSeconds(now.getTime(), endsAtMs))}
          unit={t("safety.sharing.remainingUnit")}
        />
      </Column>
      <StatisticRow
        statistics={[
          {
            label: t("safety.sharing.lastSent"),
            value:
              lastSentAtMs === null
                ? t("safety.sharing.notSentYet")
                : formatAge(new Date(lastSentAtMs), now),
          },
          { label: t("safety.sharing.endsAt"), value: formatInstant(new Date(endsAtMs), "time") },
        ]}
      />
    </Column>
  );
}
