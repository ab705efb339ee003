import type { RequestBody } from "../../api/types";
import { pickChangedFields } from "../pickChangedFields";

type ProfileChanges = Omit<RequestBody<"updateAcademy">, "name">;
type Profile = Required<ProfileChanges>;

export interface ProfileValues extends Pick<Profile, "subjects" | "grades"> {
  introduction: string;
  phone: string;
  capacityText: string;
}

/** Reads "30", "1,200" or "30명". Returns null for any other text. */
export function parseCapacity(text: string): number | null {
  const match = /^(\d+)명?$/.exec(text.normalize("NFKC").replace(/[\s,]/g, ""));
  return match && Number(match[1]);
}

export function createProfileValues(profile: Profile): ProfileValues {
  const { subjects, grades } = profile;
  return {
    subjects,
    grades,
    introduction: profile.introduction ?? "",
    phone: profile.phone ?? "",
    capacityText: profile.capacity?.toString() ?? "",
  };
}

export function findProfileChanges(profile: Profile, values: ProfileValues): ProfileChanges {
  return pickChangedFields(profile, {
    introduction: values.introduction.trim() || null,
    phone: values.phone || null,
    capacity: parseCapacity(values.capacityText),
    subjects: values.subjects,
    grades: values.grades,
  });
}
