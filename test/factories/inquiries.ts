import { randomUUID } from "expo-crypto";
import type { Schemas } from "../../src/api/types";

export function buildInquiry(overrides: Partial<Schemas["Inquiry"]> = {}): Schemas["Inquiry"] {
  return {
    id: randomUUID(),
    source: "app",
    reservedEntryId: randomUUID(),
    name: "Harin",
    phone: "01000000351",
    childGrade: "middle2",
    message: "Is there an evening class?",
    stage: "new",
    note: "",
    isArchived: false,
    createdAt: "2027-01-05T07:00:00.000Z",
    updatedAt: "2027-01-05T07:00:00.000Z",
    ...overrides,
  };
}
