import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { QueryContent } from "../../../components/layout/QueryContent";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { TabScreen } from "../../../components/layout/TabScreen";
import { NotificationBell } from "../../../components/notifications/NotificationBell";
import { ChildSafetyCard } from "../../../components/safety/ChildSafetyCard";
import { HeroCardShape, ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { useNow } from "../../../hooks/time/useNow";
import { formatInstant } from "../../../utils/dates";
import { VerificationStatus } from "./VerificationStatus";
import { VerificationIntro } from "./VerificationIntro";

const SKELETON = (
  <>
    <HeroCardShape />
    <ListCardShape rowCount={3} />
  </>
);

export function UnverifiedHome({ query }: { query: UseQueryResult<Schemas["MembershipList"]> }) {
  const { t } = useTranslation();

  return (
    <TabScreen
      title={t("tabs.MyAcademy")}
      subtitle={formatInstant(useNow(), "monthDayWeekday")}
      actions={<NotificationBell />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <ChildSafetyCard />
        <QueryContent query={query} skeleton={SKELETON}>
          {({ verification }) =>
            verification?.reason ? (
              <VerificationStatus verification={verification} reason={verification.reason} />
            ) : (
              <VerificationIntro />
            )
          }
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}
