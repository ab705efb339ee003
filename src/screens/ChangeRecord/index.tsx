import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { ChipSelect } from "../../components/ui/ChipSelect";
import { EmptyState } from "../../components/ui/EmptyState";
import { Section } from "../../components/ui/Section";
import { useChanges } from "../../hooks/api/useMembers";
import { useNow } from "../../hooks/time/useNow";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { getDayHeadings } from "../../utils/dayHeadings";
import { ChangeCard } from "./components/ChangeCard";

type ChangeFilter = Schemas["ChangeCategory"] | "all";

const MANAGER_FILTERS: ChangeFilter[] = ["all", "money", "students"];
const OWNER_FILTERS: ChangeFilter[] = [...MANAGER_FILTERS, "members", "academy"];

export function ChangeRecordScreen() {
  const { t } = useTranslation();
  const filters = useCurrentAcademy().hasPermission("manageMembers")
    ? OWNER_FILTERS
    : MANAGER_FILTERS;
  const [filter, setFilter] = useState<ChangeFilter>("all");
  const query = useChanges(filter === "all" ? undefined : filter);
  const changes = query.data?.pages.flatMap((page) => page.items) ?? [];
  const dayHeadings = getDayHeadings(changes, useNow());

  return (
    <StackScreen title={t("members.changes.title")}>
      <PagedList
        query={query}
        header={
          <ChipSelect
            layout="scroll"
            label={t("members.changes.filter")}
            options={filters.map((value) => ({
              value,
              label: t(`members.changes.category.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        skeleton={<TextCardShapes cardCount={5} />}
        emptyState={
          <EmptyState
            title={t("members.changes.emptyTitle")}
            message={t("members.changes.emptyMessage")}
          />
        }
        renderItem={(change) => {
          const card = <ChangeCard change={change} />;
          const heading = dayHeadings.get(change.id);
          return heading ? <Section title={heading}>{card}</Section> : card;
        }}
      />
    </StackScreen>
  );
}
