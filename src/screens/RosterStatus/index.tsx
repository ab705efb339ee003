import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { MissingEntryState } from "../../components/roster/MissingEntryState";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { useRoster } from "../../hooks/api/useRoster";
import type { ScreenProps } from "../../types/navigation";
import { StatusForm } from "./components/StatusForm";

export function RosterStatusScreen({ route }: ScreenProps<"RosterStatus">) {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  const entry = roster?.entries.find(({ id }) => id === route.params.rosterEntryId);
  if (roster && entry) {
    return (
      <StatusForm entry={entry} classes={roster.classes} initialStatus={route.params.status} />
    );
  }

  return (
    <StackScreen title={t("rosterRecord.status.title")}>
      <ScrollContent>
        <QueryContent query={query} skeleton={<HeroCardShape />}>
          {() => <MissingEntryState />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
