import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { ResponseBody, Schemas } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { CorrectionBanner } from "../../components/inbox/CorrectionBanner";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { NoticeTextCard } from "../../components/notices/NoticeTextCard";
import { ReportFiguresCard } from "../../components/reports/ReportFiguresCard";
import { ReportTextCard } from "../../components/reports/ReportTextCard";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { useRecentScores } from "../../hooks/api/useGrades";
import { useInboxItem, useMarkInboxItemsRead } from "../../hooks/api/useInbox";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import type { ScreenProps } from "../../types/navigation";
import { formatInstant } from "../../utils/dates";
import { GradeContent } from "./components/GradeContent";

interface ItemContentProps {
  item: Schemas["InboxItem"];
  recentScores: ResponseBody<"listRecentScores">["items"];
}

function ItemContent({ item, recentScores }: ItemContentProps) {
  const { academyName, childName, createdAt } = item;
  switch (item.kind) {
    case "notice":
      return (
        <NoticeTextCard
          {...item.content}
          academyName={academyName}
          caption={`${childName} · ${formatInstant(createdAt, "monthDayTime")}`}
        />
      );
    case "grade":
      return (
        <GradeContent grade={item.content} childName={childName} recentScores={recentScores} />
      );
    case "report":
      return (
        <>
          <ReportFiguresCard {...item.content} caption={`${childName} · ${academyName}`} />
          <ReportTextCard {...item.content} />
        </>
      );
  }
}

export function InboxItemScreen({ route }: ScreenProps<"InboxItem">) {
  const { t } = useTranslation();
  const { itemId, gradeChildId } = route.params;
  const query = useInboxItem(itemId);
  const scoreQuery = useRecentScores(
    query.data?.kind === "grade" ? query.data.childId : gradeChildId,
  );
  const recentScores = getUsableData(scoreQuery)?.items ?? [];
  const { mutate: markRead } = useMarkInboxItemsRead();
  const shouldMarkRead = useIsOnline() && query.data?.isOpened === false;

  useEffect(() => {
    if (shouldMarkRead) markRead({ itemId });
  }, [shouldMarkRead, markRead, itemId]);

  return (
    <StackScreen title={query.data ? t(`inbox.itemTitle.${query.data.kind}`) : t("inbox.title")}>
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <QueryContent query={query} skeleton={<HeroCardShape bodyHeight={200} />}>
          {(item) => (
            <>
              <CorrectionBanner correctedAt={item.correctedAt} />
              <ItemContent item={item} recentScores={recentScores} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
