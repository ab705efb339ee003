import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Icon } from "../../../components/ui/Icon";
import { IconTile } from "../../../components/ui/IconTile";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { formatAge } from "../../../utils/dates";
import { formatPhone } from "../../../utils/phone";

const STAGE_TILES = {
  new: { icon: "paper-plane", tone: "accent" },
  contacted: { icon: "call", tone: "primary" },
  enrolled: { icon: "school", tone: "success" },
} as const;
const UNDELIVERED_TILE = { icon: "alert-circle", tone: "warning" } as const;

export function SentInquiryCard({ inquiry }: { inquiry: Schemas["SentInquiry"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { academyId, stage, isAccountClosed } = inquiry;
  const tile = isAccountClosed ? UNDELIVERED_TILE : STAGE_TILES[stage];
  const statusLabel = t(
    isAccountClosed ? "inquiries.sent.undelivered" : `inquiries.sent.stage.${stage}`,
  );

  return (
    <Touchable onPress={() => navigation.navigate("AcademyDetail", { academyId })}>
      <Card gap="md">
        <Row gap="md">
          <IconTile {...tile} />
          <Column fill>
            <Text variant="heading">{inquiry.academyName}</Text>
            <Text variant="caption" color="textMuted">
              {formatAge(inquiry.createdAt)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
        <Text variant="secondary">{inquiry.message}</Text>
        <Row wrap gap="xs">
          <Tag tone={tile.tone} label={statusLabel} />
          <Tag label={t(`domain.childGrade.${inquiry.childGrade}`)} />
          <Tag label={t("inquiries.sent.phone", { phone: formatPhone(inquiry.phone) })} />
        </Row>
        {isAccountClosed && <Footnote>{t("inquiries.sent.undeliveredNote")}</Footnote>}
      </Card>
    </Touchable>
  );
}
