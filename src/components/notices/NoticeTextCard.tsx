import { INBOX_KIND_TILES } from "../../constants/inbox";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface NoticeTextCardProps {
  academyName: string;
  caption: string;
  title: string;
  body: string;
}

export function NoticeTextCard({ academyName, caption, title, body }: NoticeTextCardProps) {
  return (
    <Card variant="hero" gap="lg">
      <Row gap="md">
        <IconTile {...INBOX_KIND_TILES.notice} />
        <Column fill>
          <Text weight="semiBold">{academyName}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text selectable>{body}</Text>
      </Column>
    </Card>
  );
}
