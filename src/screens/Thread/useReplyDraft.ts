import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useCreateReply } from "../../hooks/api/usePosts";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { showSuccessToast } from "../../state/toast";
import { hasVisibleCharacter } from "../../utils/visibleText";

/** The screen holds the draft, because the composer unmounts while a sign-in reloads the thread. */
export function useReplyDraft(postId: string) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const creation = useCreateReply();
  const [text, setText] = useState("");
  const isEmpty = !hasVisibleCharacter(text);
  useDiscardGuard(!isEmpty);

  async function sendReply() {
    if (!(await requireSignIn())) return;
    await creation.mutateAsync({ postId, text });
    setText("");
    Keyboard.dismiss();
    showSuccessToast(t("community.thread.done"));
  }

  return { text, isEmpty, isSending: creation.isPending, setText, sendReply };
}
