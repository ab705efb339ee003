import { use } from "react";
import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column, Row } from "../ui/Flex";
import { SurfaceContext } from "../ui/SurfaceContext";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { PostMenuButton, type PostProps } from "./PostMenuButton";
import { formatAuthorName, formatPostAge } from "./postText";

const TAIL_RADIUS = 4;

export function ReplyBubble({ post, onOpenMenu }: PostProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInCard = use(SurfaceContext);
  const threadStyle = post.isOwn ? styles.own : styles.received;

  return (
    <Column gap="xs" style={[styles.bubble, isInCard ? styles.preview : threadStyle]}>
      <Row gap="sm">
        <Row fill gap="sm">
          <Text variant="caption" weight="bold" color="primaryText" numberOfLines={1}>
            {formatAuthorName(post)}
          </Text>
          {post.isByOwner && (
            <Column>
              <Tag tone="primary" icon="shield-checkmark" label={t("community.post.director")} />
            </Column>
          )}
        </Row>
        <PostMenuButton post={post} onOpenMenu={onOpenMenu} />
      </Row>
      <Text variant={isInCard ? "secondary" : "body"}>{post.text}</Text>
      {!isInCard && (
        <Text variant="caption" color="textMuted">
          {formatPostAge(post)}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.hero,
  },
  preview: { borderTopLeftRadius: TAIL_RADIUS, backgroundColor: colors.background },
  received: {
    marginRight: SPACE.xxl * 2,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  own: {
    marginLeft: SPACE.xxl * 2,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primarySoft,
  },
}));
