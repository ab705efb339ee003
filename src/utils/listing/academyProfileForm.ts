import type { RequestBody } from "../../api/types";

type ProfileChanges = RequestBody<"updateAcademy">;
type Profile = Required<ProfileChanges>;

export interface ProfileValues extends Pick<Profile, "name" | "subjects" | "grades"> {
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
  const { name, subjects, grades } = profile;
  return {
    name,
    subjects,
    grades,
    introduction: profile.introduction ?? "",
    phone: profile.phone ?? "",
    capacityText: profile.capacity?.toString() ?? "",
  };
}

function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return first.length === second.length && first.every((item) => second.includes(item));
}

/** Omits unchanged fields, so a queued edit cannot overwrite a value that changes before it is sent. */
export function findProfileChanges(profile: Profile, values: ProfileValues): ProfileChanges {
  const { subjects, grades } = values;
  const name = values.name.trim();
  const introduction = values.introduction.trim() || null;
  const phone = values.phone || null;
  const capacity = parseCapacity(values.capacityText);
  return {
    ...(name !== profile.name && { name }),
    ...(introduction !== profile.introduction && { introduction }),
    ...(phone !== profile.phone && { phone }),
    ...(capacity !== profile.capacity && { capacity }),
    ...(!hasSameItems(subjects, profile.subjects) && { subjects }),
    ...(!hasSameItems(grades, profile.grades) && { grades }),
  };
}
