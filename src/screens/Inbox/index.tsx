import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { TextButton } from "../../components/ui/TextButton";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useInboxItems, useMarkInboxItemsRead, type InboxFilter } from "../../hooks/api/useInbox";
import { useIsAdult } from "../../state/session";
import { ChildTrends } from "./components/ChildTrends";
import { EmptyParentInbox } from "./components/EmptyParentInbox";
import { InboxFilters } from "./components/InboxFilters";
import { InboxItemCard } from "./components/InboxItemCard";

export function InboxScreen() {
  const { t } = useTranslation();
  const isAdult = useIsAdult();
  const householdChildren = useHousehold().query.data?.children ?? [];
  const [selectedFilter, setSelectedFilter] = useState<InboxFilter>({});
  // The selected child can leave the household while the screen is open.
  const childId = householdChildren.find(({ id }) => id === selectedFilter.childId)?.id;
  const filter = { ...selectedFilter, childId };
  const query = useInboxItems(filter);
  const markRead = useMarkInboxItemsRead();
  const hasUnread = query.data?.pages.some((page) => page.items.some((item) => !item.isRead));
  const selectedChildren = householdChildren.filter(
    ({ id }) => !filter.childId || id === filter.childId,
  );

  const header = isAdult && (
    <>
      <InboxFilters
        householdChildren={householdChildren}
        filter={filter}
        onChange={setSelectedFilter}
      />
      {filter.kind === "grade" &&
        selectedChildren.map((child) => <ChildTrends key={child.id} child={child} />)}
    </>
  );

  return (
    <StackScreen
      title={t("inbox.title")}
      actions={
        hasUnread && (
          <TextButton label={t("inbox.markAllRead")} onPress={() => markRead.mutateAsync(filter)} />
        )
      }
    >
      <PagedList
        query={query}
        header={header}
        skeleton={<TextCardShapes cardCount={4} />}
        emptyState={
          isAdult ? (
            <EmptyParentInbox filter={filter} />
          ) : (
            <EmptyState title={t("inbox.empty.notice")} message={t("inbox.empty.studentMessage")} />
          )
        }
        renderItem={(item) => (
          <InboxItemCard item={item} showsChild={selectedChildren.length > 1} />
        )}
      />
    </StackScreen>
  );
}
