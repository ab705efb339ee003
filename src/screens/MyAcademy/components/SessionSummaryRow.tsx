import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SessionKindTag } from "../../../components/attendance/SessionKindTag";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { PendingTag } from "../../../components/edits/PendingTag";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag, type TagProps } from "../../../components/ui/Tag";
import { useQueuedEdits } from "../../../hooks/api/useQueuedEdits";
import { useNow } from "../../../hooks/time/useNow";
import { formatClassName } from "../../../utils/attendance/text";
import { formatDate, formatTimeOfDay, getSeoulDate, getSeoulTime } from "../../../utils/dates";

export function SessionSummaryRow({ summary }: { summary: Schemas["ClassSessionSummary"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id, date, start, state, studentCount, attendedCount, absentCount } = summary;
  const isToday = date === getSeoulDate(now);
  const uncheckedCount = studentCount - attendedCount - absentCount;
  const isPending = useQueuedEdits(["updateRollCall"], Infinity).some(
    ({ input }) => input.path.classSessionId === id,
  );

  function getProgress(): Required<TagProps> {
    if (state !== "scheduled")
      return { ...PRESENCE_TILES[state], label: t(`attendance.presence.${state}`) };
    if (uncheckedCount === 0)
      return {
        ...PRESENCE_TILES.present,
        label: t("rollCall.home.attended", { attendedCount, studentCount }),
      };
    if (isToday && getSeoulTime(now) < start) {
      return {
        icon: "school",
        tone: "primary",
        label: t("rollCall.home.studentCount", { count: studentCount }),
      };
    }
    return {
      icon: "create",
      tone: "warning",
      label: t("rollCall.home.uncheckedCount", { count: uncheckedCount }),
    };
  }

  const { icon, tone, label } = getProgress();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={formatClassName(summary)}
      caption={
        isToday
          ? formatTimeOfDay(start)
          : `${formatDate(date, "monthDay")} ${formatTimeOfDay(start)}`
      }
      tags={
        <>
          <Tag tone={tone} label={label} />
          <SessionKindTag classSession={summary} />
          {isPending && <PendingTag />}
        </>
      }
      onPress={() => navigation.navigate("RollCall", { date, classSessionId: id })}
    />
  );
}
