import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import type { Action } from "../../hooks/useAction";
import { useSheet } from "../../hooks/useSheet";
import type { AcademyIdentity, Post } from "../../types/community";
import { SettingsRow } from "../account/SettingsRow";
import { OptionSheet } from "../overlays/OptionSheet";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Column } from "../ui/Flex";
import { formatAuthorName } from "./postText";
import { usePostCommands } from "./usePostCommands";

const REPORT_REASONS: Schemas["PostReportReason"][] = [
  "abuse",
  "falseClaim",
  "advertising",
  "personalData",
  "other",
];

interface PostMenuProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  post: Post;
  academy: AcademyIdentity;
  onRemove?: () => void;
}

export function PostMenu({ post, academy, onRemove, ...sheetProps }: PostMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportSheet = useSheet();
  const { deletePost, blockAuthor, reportPost } = usePostCommands(post, onRemove);
  const { rating, text, isOwn } = post;

  function closeAndRun(action: Action) {
    sheetProps.onClose();
    return action();
  }

  return (
    <>
      <Sheet {...sheetProps} title={isOwn ? t("community.post.own") : formatAuthorName(post)}>
        <Column>
          {isOwn && rating !== null && (
            <SettingsRow
              icon="create"
              tone="primary"
              title={t("common.edit")}
              onPress={() =>
                closeAndRun(() =>
                  navigation.navigate("ReviewForm", { academy, review: { rating, text } }),
                )
              }
            />
          )}
          {isOwn ? (
            <SettingsRow
              icon="trash"
              tone="danger"
              title={t("community.menu.delete")}
              hasChevron={false}
              onPress={() => closeAndRun(deletePost)}
            />
          ) : (
            <SettingsRow
              icon="flag"
              tone="warning"
              title={t("community.menu.report")}
              caption={t("community.menu.reportCaption")}
              onPress={() => closeAndRun(reportSheet.open)}
            />
          )}
          {!isOwn && post.authorName !== null && (
            <SettingsRow
              icon="ban"
              tone="danger"
              title={t("community.menu.block")}
              caption={t("community.menu.blockCaption")}
              hasChevron={false}
              onPress={() => closeAndRun(blockAuthor)}
            />
          )}
        </Column>
      </Sheet>
      <OptionSheet
        {...reportSheet.props}
        title={t("community.report.title")}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`community.report.reasons.${value}`),
        }))}
        value={null}
        onChange={reportPost}
      />
    </>
  );
}
