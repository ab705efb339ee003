import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { TONES_BY_POSITION } from "../../../components/academy/AverageTag";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { compareWithAverage } from "../../../utils/directory/courses";
import { formatSido } from "../../../utils/directory/regions";
import { formatMoney, formatNumber, formatSignedPercent } from "../../../utils/money";

const SCOPE_TILES = {
  neighborhood: { icon: "home", tone: "accent" },
  city: { icon: "business", tone: "secondary" },
} as const;

interface AverageRowProps {
  position: Schemas["PricePosition"];
  scope: keyof typeof SCOPE_TILES;
}

export function AverageRow({ position, scope }: AverageRowProps) {
  const { t } = useTranslation();
  const average = position[scope];
  const leading = <IconTile {...SCOPE_TILES[scope]} />;
  if (!average) {
    return (
      <ListRow
        leading={leading}
        title={t(`pricePosition.noAverage.${scope}`)}
        caption={t("pricePosition.smallSample")}
      />
    );
  }

  const { areaName, averageKRW, sampleSize } = average;
  const comparison = compareWithAverage(position.monthlyTotalKRW, averageKRW);
  return (
    <ListRow
      leading={leading}
      title={t("pricePosition.average", {
        area: formatSido(areaName),
        amount: formatMoney(averageKRW),
      })}
      caption={t("pricePosition.sampleSize", { sampleSize: formatNumber(sampleSize) })}
      trailing={
        <Tag
          tone={TONES_BY_POSITION[comparison.position]}
          label={formatSignedPercent(position.monthlyTotalKRW / averageKRW - 1)}
        />
      }
    />
  );
}
