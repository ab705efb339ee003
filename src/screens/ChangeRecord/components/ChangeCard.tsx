import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { Text } from "../../../components/ui/Text";
import type { IconTileProps } from "../../../types/icons";
import { formatInstant } from "../../../utils/dates";

const CATEGORY_TILES: Record<Schemas["ChangeCategory"], IconTileProps> = {
  money: { icon: "wallet", tone: "warning" },
  students: { icon: "people", tone: "primary" },
  members: { icon: "key", tone: "secondary" },
  academy: { icon: "business", tone: "success" },
};

export function ChangeCard({ change }: { change: Schemas["Change"] }) {
  const { t } = useTranslation();
  const { category, title, detail, actorName, createdAt } = change;
  return (
    <Card accessible>
      <Row gap="md" align="flex-start">
        <IconTile {...CATEGORY_TILES[category]} size={36} />
        <Column fill gap="xs">
          <Text weight="semiBold">{title}</Text>
          {detail !== null && <Text variant="secondary">{detail}</Text>}
          <Text variant="caption" color="textMuted">
            {`${actorName ?? t("members.changes.operator")} · ${formatInstant(createdAt, "time")}`}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
