import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { ReportTags } from "../../../components/reports/ReportTags";
import { Avatar } from "../../../components/ui/Avatar";
import { CheckMark } from "../../../components/ui/CheckMark";
import { Column, Row } from "../../../components/ui/Flex";
import { ListRow } from "../../../components/ui/ListRow";
import { Touchable } from "../../../components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "../../../constants/theme";

interface StudentReportRowProps {
  report: Schemas["ReportSummary"];
  canSend: boolean;
  displayName: string;
  isOutdated: boolean;
  isChecked: boolean;
  onToggle: (reportIds: string[]) => void;
}

export const StudentReportRow = memo(function StudentReportRow({
  report,
  displayName,
  canSend,
  isOutdated,
  isChecked,
  onToggle,
}: StudentReportRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      {canSend && report.status === "draft" && (
        <Column style={styles.checkbox}>
          {report.isLinked && (
            <Touchable
              role="checkbox"
              aria-checked={isChecked}
              aria-label={t("reports.selectDraft", { name: displayName })}
              onPress={() => onToggle([report.id])}
              style={styles.checkbox}
            >
              <CheckMark isChecked={isChecked} />
            </Touchable>
          )}
        </Column>
      )}
      <Column fill>
        <ListRow
          leading={<Avatar name={report.studentName} />}
          title={displayName}
          tags={<ReportTags report={report} isOutdated={isOutdated} />}
          onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
        />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: "center" },
});
