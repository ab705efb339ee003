import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { formatAge } from "../../../utils/dates";

export function SentNoticeCard({ notice }: { notice: Schemas["NoticeSummary"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, body, sentAt, readCount, recipientCount } = notice;
  return (
    <Touchable onPress={() => navigation.navigate("NoticeDetail", { noticeId: id })}>
      <Card gap="sm">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {body.replace(/\s+/g, " ")}
        </Text>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="caption" color="textMuted">
            {formatAge(sentAt)}
          </Text>
          <Tag
            icon="checkmark-done"
            tone={readCount === recipientCount ? "success" : "primary"}
            label={t("notices.readCount", { readCount, recipientCount })}
          />
        </Row>
      </Card>
    </Touchable>
  );
}
