import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ScoreBadge } from "../../../components/grades/ScoreBadge";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { INBOX_KIND_TILES } from "../../../constants/inbox";
import { formatAge, formatDate } from "../../../utils/dates";

interface InboxItemCardProps {
  item: Schemas["InboxItem"];
  showsChild: boolean;
}

export function InboxItemCard({ item, showsChild }: InboxItemCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title =
    item.kind === "report"
      ? t("reports.periodTitle", { month: formatDate(item.content.period, "month") })
      : item.content.title;
  const previewText = item.kind === "grade" ? item.content.comment : item.content.body;

  return (
    <Touchable onPress={() => navigation.navigate("InboxItem", { itemId: item.id })}>
      <Card gap="sm">
        <Row gap="md">
          <IconTile {...INBOX_KIND_TILES[item.kind]} />
          <Column fill>
            <Text weight={item.isRead ? "semiBold" : "bold"} numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {showsChild ? `${item.childName} · ${item.academyName}` : item.academyName}
            </Text>
          </Column>
          {item.kind === "grade" && (
            <ScoreBadge score={item.content.score} max={item.content.max} />
          )}
        </Row>
        {previewText !== "" && (
          <Text variant="secondary" color={item.isRead ? "textMuted" : "text"} numberOfLines={2}>
            {previewText.replace(/\s+/g, " ")}
          </Text>
        )}
        <Row gap="sm" justify="space-between">
          <Text variant="caption" color="textMuted">
            {formatAge(item.createdAt)}
          </Text>
          <Row gap="xs">
            {item.correctedAt !== null && <Tag tone="secondary" label={t("inbox.corrected")} />}
            {!item.isRead && <Tag tone="accent" label={t("inbox.unread")} />}
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}
