import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { INBOX_KIND_TILES } from "../../constants/inbox";
import type { RosterEntry } from "../../types/roster";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

/** The rows of a student's page that open that student's grades and reports. */
export function StudentProgressLinks({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { rosterEntryId: entry.id, studentName: entry.name };
  return (
    <>
      <ListRow
        leading={<IconTile {...INBOX_KIND_TILES.grade} />}
        title={t("grades.title")}
        caption={t("grades.student.linkCaption")}
        onPress={() => navigation.navigate("StudentGrades", params)}
      />
      <ListRow
        leading={<IconTile {...INBOX_KIND_TILES.report} />}
        title={t("reports.title")}
        caption={t("reports.student.linkCaption")}
        onPress={() => navigation.navigate("StudentReports", params)}
      />
    </>
  );
}
