import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Banner } from "../../../components/ui/Banner";
import { Footnote } from "../../../components/ui/Footnote";
import type { RosterEntry } from "../../../types/roster";
import { formatDate } from "../../../utils/dates";

type StatusEffectsProps = Schemas["RosterStatusChange"] & { entry: RosterEntry };

/** What a status change will do, shown before it is confirmed. */
export function StatusEffects({ entry, status, fromDate }: StatusEffectsProps) {
  const { t } = useTranslation();
  const replacedChanges = entry.statusChanges
    .filter((change) => change.fromDate >= fromDate)
    .map(
      (change) =>
        `${formatDate(change.fromDate, "fullDate")} · ${t(`rosterRecord.status.change.${change.status}`)}`,
    );

  return (
    <>
      <Banner
        icon="calendar"
        tone="primary"
        message={t(`rosterRecord.status.summary.${status}`, {
          date: formatDate(fromDate, "monthDay"),
        })}
        caption={t(
          `rosterRecord.status.${status === "active" ? "activeEffect" : "inactiveEffect"}`,
        )}
      />
      {replacedChanges.length > 0 && (
        <Banner
          icon="alert-circle"
          message={t("rosterRecord.status.replaced")}
          caption={replacedChanges.join("\n")}
        />
      )}
      {entry.isLinked && <Footnote>{t("rosterRecord.status.familyNote")}</Footnote>}
    </>
  );
}
