import { getUsableData } from "../../../cache/getUsableData";
import { QueryFallback } from "../../../components/layout/QueryFallback";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { useRosterEntryDetail } from "../../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import type { RosterEntry } from "../../../types/roster";
import { AttendanceNumberCard } from "./AttendanceNumberCard";
import { FamilySection } from "./FamilySection";
import { InvoiceSection } from "./InvoiceSection";

export function DetailSections({ entry }: { entry: RosterEntry }) {
  const { hasPermission } = useCurrentAcademy();
  const query = useRosterEntryDetail(entry.id);
  const detail = getUsableData(query);
  if (!detail) return <QueryFallback query={query} skeleton={<ListCardShape rowCount={3} />} />;

  return (
    <>
      <AttendanceNumberCard rosterEntryId={entry.id} attendanceNumber={detail.attendanceNumber} />
      {hasPermission("manageRoster") && <FamilySection entry={entry} detail={detail} />}
      {hasPermission("manageBilling") && (
        <InvoiceSection entry={entry} invoices={detail.invoices} />
      )}
    </>
  );
}
