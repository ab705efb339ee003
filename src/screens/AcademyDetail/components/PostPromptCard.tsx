import type { PostingAction } from "../../../components/community/usePostingActions";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import type { IconTileProps } from "../../../types/icons";
import { IconTile } from "../../../components/ui/IconTile";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Text } from "../../../components/ui/Text";

interface PostPromptCardProps extends Pick<IconTileProps, "icon" | "tone"> {
  title: string;
  caption: string;
  action: PostingAction | null;
}

export function PostPromptCard({ icon, tone, title, caption, action }: PostPromptCardProps) {
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Text weight="semiBold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </Column>
      </Row>
      {action && <LinkRow {...action} />}
    </Card>
  );
}
