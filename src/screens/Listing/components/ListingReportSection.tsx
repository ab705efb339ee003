import { useTranslation } from "react-i18next";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { Section } from "../../../components/ui/Section";
import { useListingReports } from "../../../hooks/api/useListingReports";
import { ListingReportCard } from "./ListingReportCard";

/** Most listings have no report, so the section has no skeleton and no empty state. */
export function ListingReportSection() {
  const { t } = useTranslation();
  const query = useListingReports();
  const reports = query.data?.items ?? [];
  if (reports.length === 0 && !query.isLoadingError) return null;

  return (
    <Section title={t("listingReports.owner.title")}>
      {query.isLoadingError && <SectionFallback query={query} skeleton={null} />}
      {reports.map((report) => (
        <ListingReportCard key={report.id} report={report} />
      ))}
    </Section>
  );
}
