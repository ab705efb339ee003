import { useMutation, useQuery } from "@tanstack/react-query";
import {
  deleteClass,
  deleteInstructor,
  getListing,
  saveClass,
  saveCourses,
  saveInstructor,
} from "../../api/listing";
import type { Schemas } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { invalidateQueries } from "../../cache/queryClient";
import { useAccountKey } from "../../cache/queryKeys";
import { ACADEMY_ATTENDANCE_QUERIES, PUBLIC_LISTING_QUERIES } from "../../cache/queryNames";
import { guardCurrentTap } from "../../state/doubleTapGuard";
import { mergeClassEdit, mergeEdit, type RecordEdit } from "../../utils/listing/mergeEdits";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useQueuedEdits } from "./useQueuedEdits";

/** The owned academy's profile, courses, instructors and classes, as the server has them. */
export function useListing() {
  const { id } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("listing", id),
    queryFn: ({ signal }) => getListing(id, { signal }),
    meta: { isCachedOffline: true },
  });
}

/** `useListing` with the queued profile edits applied. A queued name is only a request. */
export function useEditedListing() {
  const query = useListing();
  const edits = useQueuedEdits(["updateAcademy"], query.dataUpdatedAt);
  const storedListing = getUsableData(query);
  const listing =
    storedListing &&
    edits.reduce<Schemas["Listing"]>(
      (result, edit) => ({ ...result, ...edit.input.body, name: result.name }),
      storedListing,
    );
  return { query, listing, isProfilePending: edits.some((edit) => edit.status === "pending") };
}

/** Resolves after the listing is fetched again, so an editor never shows the earlier values. */
function useListingMutation<Input>(send: (academyId: string, input: Input) => Promise<undefined>) {
  const { id } = useCurrentAcademy();
  return useMutation({
    mutationFn: (input: Input) => send(id, input),
    onSuccess: () => invalidateQueries(["listing"]),
    meta: {
      invalidates: [
        "pricePosition",
        "roster",
        ...ACADEMY_ATTENDANCE_QUERIES,
        ...PUBLIC_LISTING_QUERIES,
      ],
    },
  });
}

interface CourseChanges {
  edits: RecordEdit<Schemas["CourseEdit"]>[];
  deletedCourseIds: string[];
}

/** A write that replaces a whole record first merges its edit with the server's current values. */
function fetchLatestListing(academyId: string) {
  // The write starts too late to be attributed to the tap.
  guardCurrentTap();
  return getListing(academyId, {});
}

async function saveCourseChanges(academyId: string, { edits, deletedCourseIds }: CourseChanges) {
  const listing = await fetchLatestListing(academyId);
  const courses = edits.map((edit) => mergeEdit(edit, listing.courses));
  return saveCourses(academyId, { courses, deletedCourseIds });
}

async function saveInstructorEdit(academyId: string, edit: RecordEdit<Schemas["Instructor"]>) {
  const { instructors } = await fetchLatestListing(academyId);
  return saveInstructor(academyId, mergeEdit(edit, instructors));
}

async function saveClassEdit(academyId: string, edit: RecordEdit<Schemas["TimetableClass"]>) {
  const { classes } = await fetchLatestListing(academyId);
  return saveClass(academyId, mergeClassEdit(edit, classes));
}

export const useSaveCourses = () => useListingMutation(saveCourseChanges);
export const useSaveInstructor = () => useListingMutation(saveInstructorEdit);
export const useDeleteInstructor = () => useListingMutation(deleteInstructor);
export const useSaveClass = () => useListingMutation(saveClassEdit);
export const useDeleteClass = () => useListingMutation(deleteClass);
