import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { ChipField } from "../../components/forms/ChipField";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Banner } from "../../components/ui/Banner";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { Footnote } from "../../components/ui/Footnote";
import { useRefundEstimates } from "../../hooks/api/useFamilyPlanner";
import { useEnrollment } from "../../hooks/api/useHousehold";
import { useToday } from "../../hooks/time/useToday";
import type { ScreenProps } from "../../types/navigation";
import { RefundCard } from "./components/RefundCard";
import { RefundSteps } from "./components/RefundSteps";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={90} />
    <ListCardShape rowCount={3} />
  </>
);

export function RefundEstimateScreen({ navigation, route }: ScreenProps<"RefundEstimate">) {
  const { t } = useTranslation();
  const { childId, enrollmentId } = route.params;
  const today = useToday();
  const { enrollment } = useEnrollment(childId, enrollmentId);
  const query = useRefundEstimates();
  const [periodKind, setPeriodKind] =
    useState<Schemas["RefundEstimate"]["periodKind"]>("calendarMonth");

  function renderEstimate({ items }: Schemas["RefundEstimateList"]) {
    const estimates = items.filter(
      (other) =>
        other.enrollmentId === enrollmentId && other.startDate <= today && today <= other.endDate,
    );
    const estimate =
      estimates.find((other) => other.invoiceId) ??
      estimates.find((other) => other.periodKind === periodKind) ??
      estimates[0];
    if (!estimate) {
      return (
        <EmptyState
          title={t("planner.refund.emptyTitle")}
          message={t("planner.refund.emptyMessage")}
        />
      );
    }
    const { invoiceId } = estimate;
    if (invoiceId && estimate.steps.length === 0) {
      return (
        <EmptyState
          title={t("planner.refund.settledTitle")}
          message={t("planner.refund.settledMessage")}
          action={{
            label: t("planner.refund.openInvoice"),
            onPress: () => navigation.navigate("FamilyInvoice", { childId, invoiceId }),
          }}
        />
      );
    }
    return (
      <>
        <RefundCard label={enrollment?.label} estimate={estimate} today={today} />
        <RefundSteps steps={estimate.steps.filter(({ lastDate }) => lastDate >= today)} />
        {!invoiceId && estimates.length > 1 && (
          <Card>
            <ChipField
              layout="segments"
              label={t("planner.refund.periodKind")}
              options={estimates.map(({ periodKind: value }) => ({
                value,
                label: t(`planner.refund.${value}`),
              }))}
              value={estimate.periodKind}
              onChange={setPeriodKind}
            />
          </Card>
        )}
        {estimate.sessionDates.length === 0 && (
          <Footnote icon="time-outline">
            {t(invoiceId ? "planner.refund.invoiceByDays" : "planner.refund.byDays")}
          </Footnote>
        )}
        {enrollment?.subject === "sports" && <Footnote>{t("planner.refund.sports")}</Footnote>}
        <Footnote>{t(invoiceId ? "planner.refund.invoiceBasis" : "planner.refund.basis")}</Footnote>
      </>
    );
  }

  return (
    <StackScreen title={t("planner.refund.title")}>
      <ScrollContent onRefresh={invalidateAccountQueries}>
        {enrollment?.hasPendingEdit && (
          <Banner icon="cloud-upload-outline" message={t("planner.refund.pending")} />
        )}
        <QueryContent query={query} skeleton={SKELETON}>
          {renderEstimate}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
