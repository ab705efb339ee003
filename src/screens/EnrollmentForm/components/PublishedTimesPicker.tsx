import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { LinkRow } from "../../../components/ui/LinkRow";
import { useAcademy } from "../../../hooks/api/useAcademies";
import { useSheet } from "../../../hooks/useSheet";
import { listPublishedClasses } from "../../../utils/family/enrollmentDraft";
import { formatSlots } from "../../../utils/listing/classSchedules";

interface PublishedTimesPickerProps {
  academyId: string;
  onSelect: (slots: Schemas["EnrollmentSlot"][]) => void;
}

/** Offers the classes of the academy's published timetable, if it has one. */
export function PublishedTimesPicker({ academyId, onSelect }: PublishedTimesPickerProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { data: academy } = useAcademy(academyId);
  const classes = academy ? listPublishedClasses(academy) : [];
  if (classes.length === 0) return null;

  return (
    <>
      <LinkRow icon="calendar-outline" label={t("planner.times.published")} onPress={sheet.open} />
      <OptionSheet
        title={t("planner.times.published")}
        options={classes.map(({ id, name, slots }) => ({
          value: id,
          label: name,
          caption: formatSlots(slots),
        }))}
        value={null}
        onChange={(classId) => onSelect(classes.find(({ id }) => id === classId)?.slots ?? [])}
        {...sheet.props}
      />
    </>
  );
}
