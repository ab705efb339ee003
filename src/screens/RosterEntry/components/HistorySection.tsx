import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { STATUS_TONES } from "../../../components/roster/StatusTag";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { Tag } from "../../../components/ui/Tag";
import { useToday } from "../../../hooks/time/useToday";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import type { IconTileProps } from "../../../types/icons";
import type { RosterEntry } from "../../../types/roster";
import { formatDate } from "../../../utils/dates";
import { listClassNames } from "../../../utils/roster/text";

const STATUS_ICONS = { active: "play", paused: "pause", withdrawn: "exit" } as const;

interface HistoryItem extends Pick<IconTileProps, "icon" | "tone"> {
  title: string;
  date: string;
}

interface HistorySectionProps {
  entry: RosterEntry;
  classes: Schemas["RosterClass"][];
}

export function HistorySection({ entry, classes }: HistorySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const today = useToday();
  const items: HistoryItem[] = [
    { icon: "flag", title: t("rosterRecord.history.enrolled"), date: entry.enrolledOn },
    ...entry.statusChanges.map(({ status, fromDate }) => ({
      icon: STATUS_ICONS[status],
      tone: STATUS_TONES[status],
      title: t(`rosterRecord.status.change.${status}`),
      date: fromDate,
    })),
    ...entry.upcomingClassChanges.map(({ classId, kind, fromDate }): HistoryItem => ({
      icon: "swap-horizontal",
      tone: "secondary",
      title: t(`rosterRecord.history.${kind}`, {
        className: listClassNames([classId], classes).join(),
      }),
      date: fromDate,
    })),
  ];
  items.sort((first, second) => first.date.localeCompare(second.date));
  const statusAction = {
    label: t("rosterRecord.status.title"),
    onPress: () => navigation.navigate("RosterStatus", { rosterEntryId: entry.id }),
  };

  return (
    <Section
      title={t("rosterRecord.history.title")}
      action={hasPermission("manageRoster") ? statusAction : undefined}
    >
      <Card variant="list">
        {items.map(({ icon, tone, title, date }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            caption={formatDate(date, "fullDate")}
            trailing={date > today && <Tag label={t("rosterRecord.upcoming")} tone="primary" />}
          />
        ))}
      </Card>
    </Section>
  );
}
