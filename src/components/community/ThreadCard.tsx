import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { Row } from "../ui/Flex";
import { TextButton } from "../ui/TextButton";
import { PostCard } from "./PostCard";
import type { PostProps } from "./PostMenuButton";
import { ReplyBubble } from "./ReplyBubble";

/** A review or a question in a list, with its top reply and a link to its thread. */
export function ThreadCard({ post, onOpenMenu }: PostProps<Schemas["ThreadPreview"]>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMoreReplies = post.replyCount > 1;

  return (
    <PostCard post={post} onOpenMenu={onOpenMenu}>
      {post.topReply && <ReplyBubble post={post.topReply} onOpenMenu={onOpenMenu} />}
      {(hasMoreReplies || post.canReply) && (
        <Row style={styles.link}>
          <TextButton
            icon="chatbubble-outline"
            label={
              hasMoreReplies
                ? t("community.thread.showAll", { count: post.replyCount })
                : t("community.thread.reply")
            }
            onPress={() => navigation.navigate("Thread", { postId: post.id })}
          />
        </Row>
      )}
    </PostCard>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -SPACE.sm } });
