import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Footnote } from "../../../components/ui/Footnote";
import { IconButton } from "../../../components/ui/IconButton";
import { useSaveCourses } from "../../../hooks/api/useListing";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import { showSuccessToast } from "../../../state/toast";
import {
  deleteDraftCourse,
  EMPTY_COURSE_DRAFT,
  listDraftCourses,
  putDraftCourse,
  revertDraftCourse,
  type DraftCourse,
} from "../../../utils/listing/courseDraft";
import { createCourseValues, type CourseValues } from "../../../utils/listing/courseForm";
import { CourseFormSheet } from "./CourseFormSheet";
import { DraftCourseList } from "./DraftCourseList";

export function CourseEditor({ listing }: { listing: Schemas["Listing"] }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(EMPTY_COURSE_DRAFT);
  // Each edited course as the server had it when its form was first opened, by id.
  const [savedCourses, setSavedCourses] = useState<Record<string, Schemas["CourseEdit"]>>({});
  const sheet = useRecordSheet<CourseValues>();
  const saveCourses = useSaveCourses();
  const courses = listDraftCourses(listing.courses, draft);
  const openCourse = courses.find(({ id }) => id === sheet.record?.id);
  const changeCount = draft.courses.length + draft.deletedCourseIds.length;
  useDiscardGuard(changeCount > 0);

  function addCourse() {
    const subjects = listing.subjects.length === 1 ? listing.subjects : [];
    sheet.open(createCourseValues({ id: randomUUID(), subjects }));
  }

  function editCourse(course: DraftCourse) {
    if (course.change === null) setSavedCourses({ ...savedCourses, [course.id]: course });
    sheet.open(createCourseValues(course));
  }

  async function saveDraft() {
    await saveCourses.mutateAsync({
      edits: draft.courses.map((values) => ({ savedValues: savedCourses[values.id], values })),
      deletedCourseIds: draft.deletedCourseIds,
    });
    setSavedCourses({});
    // An edit made during the request stays in the draft.
    setDraft((currentDraft) => (currentDraft === draft ? EMPTY_COURSE_DRAFT : currentDraft));
    showSuccessToast(t("listing.courses.saved"));
  }

  const addAction = { icon: "add", label: t("listing.courses.add"), onPress: addCourse } as const;
  const saveFooter = (
    <>
      {listing.favoriteCount > 0 && (
        <Footnote icon="notifications-outline">
          {t("listing.courses.notificationNote", { count: listing.favoriteCount })}
        </Footnote>
      )}
      <Button
        label={t("listing.courses.saveChanges", { count: changeCount })}
        onPress={saveDraft}
      />
    </>
  );

  return (
    <StackScreen
      title={t("listing.courses.title")}
      actions={changeCount > 0 && <IconButton {...addAction} />}
      footer={changeCount > 0 ? saveFooter : <Button {...addAction} />}
    >
      <DraftCourseList
        courses={courses}
        isImported={listing.courseSource === "neis" || listing.courseSource === "office"}
        onEdit={editCourse}
        onRevert={({ id }) => setDraft(revertDraftCourse(draft, id))}
      />
      {sheet.record && (
        <CourseFormSheet
          key={sheet.key}
          initialValues={sheet.record}
          onApply={(course) => setDraft(putDraftCourse(draft, course))}
          onDelete={openCourse && (() => setDraft(deleteDraftCourse(draft, openCourse)))}
          {...sheet.props}
        />
      )}
    </StackScreen>
  );
}
