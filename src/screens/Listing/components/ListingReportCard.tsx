import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { useSettleListingReport } from "../../../hooks/api/useListingReports";
import { showDialog } from "../../../state/dialog";
import { showSuccessToast } from "../../../state/toast";
import { formatAge } from "../../../utils/dates";

const TOPIC_TARGETS = {
  closed: { icon: "lock-closed", screen: "CloseAcademy" },
  stillOpen: { icon: "storefront", screen: "AcademyProfile" },
  moved: { icon: "location", screen: "AcademyProfile" },
  phone: { icon: "call", screen: "AcademyProfile" },
  fee: { icon: "pricetag", screen: "CourseList" },
  subject: { icon: "book", screen: "AcademyProfile" },
  other: { icon: "flag", screen: "AcademyProfile" },
} as const;

export function ListingReportCard({ report }: { report: Schemas["ListingReport"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settleReport = useSettleListingReport();
  const { icon, screen } = TOPIC_TARGETS[report.topic];

  async function confirmAndSettle(outcome: Schemas["ListingReportOutcome"]) {
    const isConfirmed = await showDialog({
      title: t(`listingReports.owner.${outcome}Title`),
      message: t("listingReports.owner.confirmMessage"),
      confirmLabel: t("listingReports.owner.confirm"),
    });
    if (!isConfirmed) return;
    await settleReport.mutateAsync({ listingReportId: report.id, outcome });
    showSuccessToast(t("listingReports.owner.settled"));
  }

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone="warning" />
        <Column fill>
          <Text weight="semiBold">{t(`listingReports.topics.${report.topic}`)}</Text>
          <Text variant="caption" color="textMuted">
            {formatAge(report.createdAt)}
          </Text>
        </Column>
      </Row>
      {report.details !== "" && <Text variant="secondary">{report.details}</Text>}
      <Column gap="xs">
        <LinkRow
          icon="create-outline"
          label={t(`listingReports.owner.screens.${screen}`)}
          onPress={() => navigation.navigate(screen)}
        />
        <Row wrap gap="lg" justify="flex-end">
          <TextButton
            color="textMuted"
            label={t("listingReports.owner.dismissed")}
            onPress={() => confirmAndSettle("dismissed")}
          />
          <TextButton
            icon="checkmark"
            label={t("listingReports.owner.corrected")}
            onPress={() => confirmAndSettle("corrected")}
          />
        </Row>
      </Column>
    </Card>
  );
}
