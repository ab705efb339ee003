import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { QueryContent } from "../../../components/layout/QueryContent";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { TabScreen } from "../../../components/layout/TabScreen";
import { NotificationBell } from "../../../components/notifications/NotificationBell";
import { HeroCardShape, ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../../components/ui/EmptyState";
import { useNow } from "../../../hooks/useNow";
import { formatInstant } from "../../../utils/dates";

const SKELETON = (
  <>
    <HeroCardShape />
    <ListCardShape rowCount={3} />
  </>
);

export function UnverifiedHome({ query }: { query: UseQueryResult<Schemas["Ownership"]> }) {
  const { t } = useTranslation();

  return (
    <TabScreen
      title={t("myAcademy.greeting")}
      subtitle={formatInstant(useNow(), "monthDayWeekday")}
      actions={<NotificationBell />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON}>
          {() => <EmptyState title={t("myAcademy.ownerOnly")} />}
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}
