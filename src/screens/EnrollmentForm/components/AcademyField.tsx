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
import { findPublishedSlots, getCourseFields } from "../../../utils/family/enrollmentDraft";
import { convertCourseToItems } from "../../../utils/family/enrollmentForms";
import { groupSlots } from "../../../utils/listing/classSchedules";
import type { EnrollmentValues } from "../enrollmentValues";
import { CoursePicker } from "./CoursePicker";

const MAX_LABEL_LENGTH = fieldLimits.updateEnrollment.label;
const USER_INPUT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The academy's name, as free text or from the directory, where a course also gives the fees. */
export function AcademyField({ canPrefillFees }: { canPrefillFees: boolean }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<EnrollmentValues>();
  const academyId = useWatch({ control, name: "academyId" });
  const academySheet = useSheet();
  const courseSheet = useSheet();

  function suggestSubject(subjects: Schemas["Subject"][]) {
    const subject = subjects.find((candidate) => candidate === getValues("subject")) ?? subjects[0];
    if (subject) setValue("subject", subject, USER_INPUT_OPTIONS);
  }

  function setCourse(course: Schemas["Course"] | null) {
    const { courseId, courseName } = getCourseFields(course);
    setValue("courseId", courseId, USER_INPUT_OPTIONS);
    setValue("courseName", courseName, USER_INPUT_OPTIONS);
  }

  function setAcademyId(id: string | null) {
    setValue("academyId", id, USER_INPUT_OPTIONS);
    setCourse(null);
  }

  function selectAcademy(academy: Schemas["AcademyCard"]) {
    setAcademyId(academy.id);
    setValue("label", academy.name.slice(0, MAX_LABEL_LENGTH), USER_INPUT_OPTIONS);
    suggestSubject(academy.subjects);
    if (canPrefillFees && academy.price) courseSheet.open();
  }

  function selectCourse(course: Schemas["Course"], academy: Schemas["Academy"]) {
    setCourse(course);
    suggestSubject(course.subjects);
    if (canPrefillFees) setValue("items", convertCourseToItems(course), USER_INPUT_OPTIONS);
    const slots = findPublishedSlots(academy, course);
    if (slots && getValues("schedules").length === 0) {
      setValue("schedules", groupSlots(slots), USER_INPUT_OPTIONS);
    }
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
          <TextButton label={t("family.enrollment.unlink")} onPress={() => setAcademyId(null)} />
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
      {academyId !== null && (
        <CoursePicker
          title={t(
            canPrefillFees ? "family.enrollment.chooseCourse" : "family.enrollment.nameCourse",
          )}
          academyId={academyId}
          sheet={courseSheet}
          onSelect={selectCourse}
        />
      )}
      <AcademyPickerSheet onSelect={selectAcademy} {...academySheet.props} />
    </Column>
  );
}
