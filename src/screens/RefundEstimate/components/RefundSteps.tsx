import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { Section } from "../../../components/ui/Section";
import { Tag } from "../../../components/ui/Tag";
import type { IconTileProps } from "../../../types/icons";
import { formatDate } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";

const SHARE_TILES: Record<Schemas["RefundShare"], IconTileProps> = {
  all: { icon: "checkmark-done-circle", tone: "success" },
  twoThirds: { icon: "checkmark-circle", tone: "success" },
  half: { icon: "time", tone: "warning" },
  none: { icon: "close-circle", tone: "danger" },
};

export function RefundSteps({ steps }: Pick<Schemas["RefundEstimate"], "steps">) {
  const { t } = useTranslation();
  return (
    <Section title={t("planner.refund.steps")}>
      <Card variant="list">
        {steps.map(({ share, firstDate, lastDate, refundKRW }) => (
          <AmountListRow
            key={share}
            leading={<IconTile {...SHARE_TILES[share]} />}
            title={
              share === "none"
                ? t("planner.refund.from", { date: formatDate(firstDate, "monthDay") })
                : t("planner.refund.until", { date: formatDate(lastDate, "monthDay") })
            }
            caption={t(`planner.refund.stage.${share}`)}
            tags={
              refundKRW < 0 && (
                <Tag
                  tone="warning"
                  label={t("planner.refund.owedTag", { amount: formatMoney(-refundKRW) })}
                />
              )
            }
            amountKRW={Math.max(0, refundKRW)}
          />
        ))}
      </Card>
    </Section>
  );
}
