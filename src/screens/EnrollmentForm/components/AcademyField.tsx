import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { AcademyPickerSheet } from "../../../components/academy/AcademyPickerSheet";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Button } from "../../../components/ui/Button";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { TextButton } from "../../../components/ui/TextButton";
import { useSheet } from "../../../hooks/useSheet";
import { convertCourseToItems } from "../../../utils/family/enrollmentForms";
import type { EnrollmentValues } from "../useEnrollmentForm";
import { CoursePicker } from "./CoursePicker";

const MAX_LABEL_LENGTH = fieldLimits.updateEnrollment.label;
const USER_INPUT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface AcademyFieldProps {
  canPrefillFees: boolean;
  initialCourseId: string | undefined;
}

/** The academy's name, as free text or from the directory, where a course also gives the fees. */
export function AcademyField({ canPrefillFees, initialCourseId }: AcademyFieldProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<EnrollmentValues>();
  const academyId = useWatch({ control, name: "academyId" });
  const academySheet = useSheet();
  const courseSheet = useSheet();

  function suggestSubject(subjects: Schemas["Subject"][]) {
    const subject = subjects.find((candidate) => candidate === getValues("subject")) ?? subjects[0];
    if (subject) setValue("subject", subject, USER_INPUT_OPTIONS);
  }

  function selectAcademy(academy: Schemas["AcademyCard"]) {
    setValue("academyId", academy.id, USER_INPUT_OPTIONS);
    setValue("label", academy.name.slice(0, MAX_LABEL_LENGTH), USER_INPUT_OPTIONS);
    suggestSubject(academy.subjects);
    if (canPrefillFees && academy.price) courseSheet.open();
  }

  function selectCourse(course: Schemas["Course"]) {
    setValue("items", convertCourseToItems(course), USER_INPUT_OPTIONS);
    suggestSubject(course.subjects);
  }

  return (
    <Column gap="md">
      {academyId === null ? (
        <Button
          variant="dashed"
          icon="search"
          label={t("family.enrollment.find")}
          onPress={academySheet.open}
        />
      ) : (
        <Row wrap justify="space-between">
          <Tag icon="checkmark-circle" tone="primary" label={t("family.enrollment.listed")} />
          <TextButton
            label={t("family.enrollment.unlink")}
            onPress={() => setValue("academyId", null, USER_INPUT_OPTIONS)}
          />
        </Row>
      )}
      <FormField control={control} name="label" isRequired>
        {(field) => (
          <TextField
            label={t("family.enrollment.label")}
            placeholder={t("family.enrollment.labelPlaceholder")}
            maxLength={MAX_LABEL_LENGTH}
            {...field}
          />
        )}
      </FormField>
      {canPrefillFees && academyId !== null && (
        <CoursePicker
          academyId={academyId}
          initialCourseId={initialCourseId}
          sheet={courseSheet}
          onSelect={selectCourse}
        />
      )}
      <AcademyPickerSheet onSelect={selectAcademy} {...academySheet.props} />
    </Column>
  );
}
