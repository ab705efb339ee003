import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ChipField } from "../../../components/forms/ChipField";
import { DateField } from "../../../components/forms/DateField";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { StatusTag } from "../../../components/roster/StatusTag";
import { Avatar } from "../../../components/ui/Avatar";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { ListRow } from "../../../components/ui/ListRow";
import { useSettlement } from "../../../hooks/api/useBilling";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { useStudentNames } from "../../../hooks/useStudentNames";
import { useSubmitEdit } from "../../../hooks/useSubmitEdit";
import type { RosterEntry } from "../../../types/roster";
import { getSeoulDate } from "../../../utils/dates";
import { getStatusOn } from "../../../utils/roster/datedChanges";
import { describeClasses } from "../../../utils/roster/text";
import { SettlementPreview } from "./SettlementPreview";
import { StatusEffects } from "./StatusEffects";

const STATUSES = ["paused", "withdrawn", "active"] as const;

interface StatusFormProps {
  entry: RosterEntry;
  classes: Schemas["RosterClass"][];
  initialStatus?: Schemas["RosterStatus"];
}

export function StatusForm({
  entry,
  classes,
  initialStatus = entry.status === "active" ? "paused" : "active",
}: StatusFormProps) {
  const { t } = useTranslation();
  const { id: academyId } = useCurrentAcademy();
  const name = useStudentNames().formatStudentName(entry.id, entry.name);
  const [status, setStatus] = useState(initialStatus);
  const [fromDate, setFromDate] = useState(() => getSeoulDate());
  const submitEdit = useSubmitEdit(false);
  const isUnchanged =
    getStatusOn(entry.statusChanges, fromDate) === status &&
    entry.statusChanges.every((change) => change.fromDate <= fromDate);
  const settlementQuery = useSettlement(
    entry.id,
    { status, fromDate },
    { isEnabled: !isUnchanged && !entry.isLocalOnly },
  );

  // The change settles invoices, so their amounts must be on screen. An unsent entry has no invoice.
  const canConfirm = entry.isLocalOnly || settlementQuery.data !== undefined;

  function saveStatus() {
    submitEdit({
      operationId: "changeRosterStatus",
      input: { path: { academyId, rosterEntryId: entry.id }, body: { status, fromDate } },
      label: name,
    });
  }

  return (
    <StackScreen
      title={t("rosterRecord.status.title")}
      footer={
        <Button
          label={t(`rosterRecord.status.submit.${status}`)}
          tone={status === "withdrawn" ? "danger" : "primary"}
          disabled={isUnchanged || !canConfirm}
          onPress={saveStatus}
        />
      }
    >
      <ScrollContent>
        <Card variant="list">
          <ListRow
            leading={<Avatar name={entry.name} />}
            title={name}
            caption={describeClasses(entry, classes)}
            trailing={<StatusTag status={entry.status} />}
          />
        </Card>
        <Card gap="lg">
          <ChipField
            layout="segments"
            label={t("rosterRecord.status.label")}
            options={STATUSES.map((value) => ({
              value,
              label: t(`rosterRecord.status.change.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
          <DateField
            label={t(`rosterRecord.status.dateLabel.${status}`)}
            hint={t("rosterRecord.status.dateHint")}
            value={fromDate}
            onChange={setFromDate}
          />
        </Card>
        {isUnchanged ? (
          <Banner
            icon="information-circle"
            message={t("rosterRecord.status.unchanged", { status: t(`roster.status.${status}`) })}
          />
        ) : (
          <>
            <SettlementPreview query={settlementQuery} />
            <StatusEffects entry={entry} status={status} fromDate={fromDate} />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
