import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { PostMenuButton, type PostProps } from "./PostMenuButton";
import { formatAuthorName, formatPostAge } from "./postText";
import { Stars } from "./Stars";

const AVATAR_SIZE = 40;

/** A review or a question. */
export function PostCard({ post, onOpenMenu, children }: PostProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  const isQuestion = post.kind === "question";
  return (
    <Card gap="md">
      <Row gap="md">
        {post.authorName === null ? (
          <IconTile icon="person" tone="neutral" size={AVATAR_SIZE} />
        ) : (
          <Avatar name={post.authorName} size={AVATAR_SIZE} />
        )}
        <Column fill>
          <Text variant="secondary" weight="bold" numberOfLines={1}>
            {formatAuthorName(post)}
          </Text>
          <Row wrap gap="xs">
            {post.rating !== null && <Stars rating={post.rating} />}
            <Text variant="caption" color="textMuted">
              {formatPostAge(post)}
            </Text>
          </Row>
        </Column>
        <PostMenuButton post={post} onOpenMenu={onOpenMenu} />
      </Row>
      {(post.hasChildOnRoster || post.isOwn) && (
        <Row wrap gap="xs">
          {post.hasChildOnRoster && (
            <Tag tone="success" icon="checkmark-circle" label={t("community.post.onRoster")} />
          )}
          {post.isOwn && <Tag label={t("community.post.own")} />}
        </Row>
      )}
      <Text weight={isQuestion ? "semiBold" : "regular"}>
        {isQuestion && (
          <Text weight="bold" color="primaryText">
            {t("community.questions.prefix")}
          </Text>
        )}
        {post.text}
      </Text>
      {children}
    </Card>
  );
}
