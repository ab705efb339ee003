import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { useRoster } from "../../hooks/api/useRoster";
import type { ScreenProps } from "../../types/navigation";
import { ClassChangeForm } from "./components/ClassChangeForm";

export function RosterClassChangeScreen({ navigation, route }: ScreenProps<"RosterClassChange">) {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  if (roster && roster.classes.length > 0) {
    const selectedIds = new Set(route.params.rosterEntryIds);
    const entries = roster.entries.filter(({ id }) => selectedIds.has(id));
    return <ClassChangeForm classes={roster.classes} entries={entries} />;
  }

  return (
    <StackScreen title={t("rosterRecord.classChange.title")}>
      <ScrollContent>
        <QueryContent query={query} skeleton={<HeroCardShape />}>
          {() => (
            <EmptyState
              title={t("rosterRecord.classChange.noClasses")}
              action={{
                label: t("roster.form.editClasses"),
                onPress: () => navigation.navigate("TimetableEditor"),
              }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
