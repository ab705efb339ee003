import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/errors";
import { LoadFailureBanner } from "../../components/layout/LoadFailureBanner";
import { PagedList } from "../../components/layout/PagedList";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconTile } from "../../components/ui/IconTile";
import { ListRow } from "../../components/ui/ListRow";
import { useLocationShareRecords } from "../../hooks/api/useLocationSharing";
import type { ScreenProps } from "../../types/navigation";
import { AuditHeading } from "./components/AuditHeading";
import { ShareRecordCard } from "./components/ShareRecordCard";
import { SharingControls } from "./components/SharingControls";
import { WithdrawConsentButton } from "./components/WithdrawConsentButton";

export function LocationSharingScreen({ navigation }: ScreenProps<"LocationSharing">) {
  const { t } = useTranslation();
  const recordsQuery = useLocationShareRecords();

  if (hasErrorCode(recordsQuery.error, "forbidden")) {
    return (
      <StackScreen title={t("safety.sharing.title")}>
        <ScrollContent>
          <EmptyState
            title={t("safety.sharing.unpairedTitle")}
            message={t("safety.sharing.unpairedMessage")}
            action={{
              label: t("safety.sharing.pair"),
              onPress: () => navigation.navigate("PairStudent"),
            }}
          />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t("safety.sharing.title")} actions={<WithdrawConsentButton />}>
      <PagedList
        query={recordsQuery}
        header={
          <>
            <SharingControls />
            <AuditHeading />
          </>
        }
        renderItem={(record) => <ShareRecordCard record={record} />}
        skeleton={<ListCardShape rowCount={2} />}
        errorState={<LoadFailureBanner onRetry={recordsQuery.refetch} />}
        emptyState={
          <Card variant="list">
            <ListRow
              leading={<IconTile icon="eye" tone="neutral" />}
              title={t("safety.audit.emptyTitle")}
              caption={t("safety.audit.emptyMessage")}
            />
          </Card>
        }
      />
    </StackScreen>
  );
}
