import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { lockUser } from "../../identity/users/queries.ts";
import { isAcademyPublished } from "../academies/statusQueries.ts";
import { countNotes, deleteNote, upsertNote, type NoteKey } from "./queries.ts";

/** The app loads the whole list, to show each academy's note offline. */
export const MAX_NOTE_COUNT = 100;

export async function saveNote({ db, clock }: Context, key: NoteKey, text: string): Promise<void> {
  if (text === "") return deleteNote(db, key);
  if (!(await isAcademyPublished(db, key.academyId))) {
    throw new ApiError("notFound", `academyId ${key.academyId} does not exist`);
  }
  await lockUser(db, key.userId);
  await upsertNote(db, key, text, clock.now());
  if ((await countNotes(db, key.userId)) > MAX_NOTE_COUNT) {
    throw new ApiError("tooManyNotes", `a user can have ${MAX_NOTE_COUNT} academy notes`);
  }
}
