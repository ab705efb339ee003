import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { RADIUS, SPACE } from "../../constants/theme";
import { useRoster } from "../../hooks/api/useRoster";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useStudentNames } from "../../hooks/useStudentNames";
import { formatMoney } from "../../utils/money";
import { preventLineBreaks } from "../../utils/preventLineBreaks";
import { Banner } from "../ui/Banner";
import { Column, Row } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";
import type { IconName, IconTileProps } from "../../types/icons";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

const MAX_LISTED_NAME_COUNT = 10;

const SKIP_REASONS: [Schemas["SkippedReminder"]["reason"], IconName][] = [
  ["notActive", "pause-circle"],
  ["notLinked", "unlink"],
  ["dueBeforeLink", "time"],
  ["remindedToday", "notifications"],
  ["nothingDue", "checkmark-circle"],
];

interface StudentGroupRowProps extends Pick<IconTileProps, "icon" | "tone"> {
  title: string;
  students: { rosterEntryId: string; balanceKRW?: number | null }[];
}

function StudentGroupRow({ icon, tone, title, students }: StudentGroupRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { formatStudentName } = useStudentNames();
  const balancesById = new Map(
    students.map(({ rosterEntryId, balanceKRW }) => [rosterEntryId, balanceKRW]),
  );
  const entries = useRoster().roster?.entries.filter(({ id }) => balancesById.has(id)) ?? [];
  if (entries.length === 0) return null;

  const listedEntries = isExpanded ? entries : entries.slice(0, MAX_LISTED_NAME_COUNT);
  const names = listedEntries
    .map(({ id, name }) => {
      const balanceKRW = balancesById.get(id);
      const label = formatStudentName(id, name);
      return preventLineBreaks(balanceKRW ? `${label} ${formatMoney(balanceKRW)}` : label);
    })
    .join(", ");
  const count = entries.length - listedEntries.length;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      caption={count > 0 ? t("billing.reminder.moreNames", { names, count }) : names}
      onPress={count > 0 ? () => setIsExpanded(true) : undefined}
    />
  );
}

function SkippedStudents({ skipped }: { skipped: Schemas["SkippedReminder"][] }) {
  const { t } = useTranslation();
  if (skipped.length === 0) return null;
  return (
    <Column>
      <Text role="heading" variant="secondary" weight="semiBold" color="textMuted">
        {t("billing.reminder.skipped", { count: skipped.length })}
      </Text>
      {SKIP_REASONS.map(([reason, icon]) => (
        <StudentGroupRow
          key={reason}
          icon={icon}
          tone="neutral"
          title={t(`billing.reminder.reason.${reason}`)}
          students={skipped.filter((student) => student.reason === reason)}
        />
      ))}
    </Column>
  );
}

export function ReminderResult({ sentCount, skipped }: Schemas["ReminderResult"]) {
  const { t } = useTranslation();
  return (
    <>
      {sentCount > 0 ? (
        <Banner
          icon="checkmark-circle"
          tone="success"
          message={t("billing.reminder.sent", { count: sentCount })}
        />
      ) : (
        <Banner icon="information-circle" message={t("billing.reminder.nobody")} />
      )}
      <SkippedStudents skipped={skipped} />
    </>
  );
}

export function ReminderPreview({ reminders, skipped }: Schemas["ReminderPreview"]) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [firstReminder] = reminders;
  if (!firstReminder) return <ReminderResult sentCount={0} skipped={skipped} />;

  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="secondary" weight="semiBold" color="textMuted">
          {t("billing.reminder.preview")}
        </Text>
        <Column gap="sm" style={styles.message}>
          <Row gap="sm">
            <Icon name="notifications" size={18} color="primaryText" />
            <Text variant="heading">{firstReminder.title}</Text>
          </Row>
          <Text variant="secondary">{firstReminder.body}</Text>
        </Column>
        <Footnote>{t("billing.reminder.rule")}</Footnote>
        <StudentGroupRow
          icon="people"
          title={t("billing.reminder.recipients", { count: reminders.length })}
          students={reminders}
        />
      </Column>
      <SkippedStudents skipped={skipped} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: { padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: colors.primarySoft },
}));
