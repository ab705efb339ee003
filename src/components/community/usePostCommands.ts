import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useBlockAuthor, useReportPost } from "../../hooks/api/useModeration";
import { useDeletePost } from "../../hooks/api/usePosts";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { confirmDeletion, showDialog } from "../../state/dialog";
import { showSuccessToast } from "../../state/toast";
import type { Post } from "../../types/community";
import { formatAuthorName } from "./postText";

/** `onRemove` is called after a deletion or a block has removed the post from the user's view. */
export function usePostCommands(post: Post, onRemove?: () => void) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const deletion = useDeletePost();
  const block = useBlockAuthor();
  const report = useReportPost();

  async function deletePost() {
    const isConfirmed = await confirmDeletion({
      title: t("community.deletion.title"),
      message: t(`community.deletion.${post.kind === "reply" ? "replyMessage" : "threadMessage"}`),
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(post.id);
    showSuccessToast(t("community.deletion.done"));
    onRemove?.();
  }

  async function blockAuthor() {
    if (!(await requireSignIn())) return;
    const isConfirmed = await showDialog({
      title: t("community.blocks.confirmTitle", { name: formatAuthorName(post) }),
      message: t("community.blocks.confirmMessage"),
      confirmLabel: t("community.blocks.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await block.mutateAsync(post.id);
    showSuccessToast(t("community.blocks.blocked"));
    onRemove?.();
  }

  async function reportPost(reason: Schemas["PostReportReason"]) {
    if (!(await requireSignIn())) return;
    await report.mutateAsync({ postId: post.id, reason });
    showSuccessToast(t("community.report.done"));
  }

  return { deletePost, blockAuthor, reportPost };
}
