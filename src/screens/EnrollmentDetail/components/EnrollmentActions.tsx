import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { TextButton } from "../../../components/ui/TextButton";
import { useSheet } from "../../../hooks/useSheet";
import { confirmDeletion } from "../../../state/dialog";
import { enqueueEdit } from "../../../sync/editQueue";
import type { Enrollment } from "../../../types/household";
import { formatEnrollmentPeriod } from "../../../utils/family/enrollmentText";
import { getEnrollmentDetails } from "../../../utils/family/fees";
import { EndEnrollmentSheet } from "./EndEnrollmentSheet";

interface EnrollmentActionsProps {
  childId: string;
  enrollment: Enrollment;
}

export function EnrollmentActions({ childId, enrollment }: EnrollmentActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endSheet = useSheet();
  const { label } = enrollment;
  const path = { childId, enrollmentId: enrollment.id };
  const savedValues = getEnrollmentDetails(enrollment);

  function endEnrollment(endMonth: string) {
    enqueueEdit({ operationId: "updateEnrollment", input: { path, body: { endMonth } }, label });
    endSheet.close();
  }

  async function deleteEnrollment() {
    const isConfirmed = await confirmDeletion({
      title: t("family.enrollment.deleteTitle", { label }),
      message: t("family.enrollment.deleteMessage"),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    enqueueEdit({ operationId: "deleteEnrollment", input: { path }, label });
  }

  return (
    <>
      <Card variant="list">
        <ListRow
          leading={<IconTile icon="create" />}
          title={t("family.enrollment.edit")}
          caption={formatEnrollmentPeriod(enrollment)}
          onPress={() => navigation.navigate("EnrollmentForm", { ...path, savedValues })}
        />
        {enrollment.endMonth === null && (
          <ListRow
            leading={<IconTile icon="flag" tone="warning" />}
            title={t("family.enrollment.end")}
            onPress={endSheet.open}
          />
        )}
      </Card>
      <TextButton
        icon="trash-outline"
        color="dangerText"
        label={t("family.enrollment.delete")}
        onPress={deleteEnrollment}
      />
      <EndEnrollmentSheet enrollment={enrollment} onConfirm={endEnrollment} {...endSheet.props} />
    </>
  );
}
