import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { NoticeTextCard } from "../../components/notices/NoticeTextCard";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { IconButton } from "../../components/ui/IconButton";
import { useDeleteNotice, useNotice } from "../../hooks/api/useNotices";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import type { ScreenProps } from "../../types/navigation";
import { confirmDeletion } from "../../state/dialog";
import { formatInstant } from "../../utils/dates";
import { RecipientSection } from "./components/RecipientSection";

const SKELETON = (
  <>
    <HeroCardShape />
    <ListCardShape />
  </>
);

export function NoticeDetailScreen({ navigation, route }: ScreenProps<"NoticeDetail">) {
  const { t } = useTranslation();
  const { noticeId } = route.params;
  const academy = useCurrentAcademy();
  const query = useNotice(noticeId);
  const deleteNotice = useDeleteNotice();

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t("notices.deleteTitle"),
      message: t("notices.deleteMessage"),
    });
    if (!isConfirmed) return;
    await deleteNotice.mutateAsync(noticeId);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={t("notices.sentTitle")}
      actions={
        query.data &&
        !query.data.isShared && (
          <IconButton icon="trash-outline" label={t("notices.delete")} onPress={confirmAndDelete} />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON}>
          {({ title, body, sentAt, recipients }) => (
            <>
              <NoticeTextCard
                academyName={academy.name}
                caption={formatInstant(sentAt, "monthDayTime")}
                title={title}
                body={body}
              />
              {recipients.length > 0 && <RecipientSection recipients={recipients} />}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
