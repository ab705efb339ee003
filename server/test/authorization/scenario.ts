import { createAcademyOwner } from "../../dev/factories/academyOwners.ts";
import { createFamily } from "../../dev/factories/families.ts";
import { createUser } from "../../dev/factories/users.ts";
import type { TestApi } from "../testApi.ts";

/** The members of the scenario's academy who may act on every student. "director" is its owner. */
export const MANAGERS = ["director", "manager"] as const;
/** The members who may act on the scenario's students. */
export const CLASS_MEMBERS = [...MANAGERS, "instructor"] as const;
export const MEMBERS = [...CLASS_MEMBERS, "otherInstructor"] as const;
export const ADULTS = [
  "parent",
  "otherParent",
  ...MEMBERS,
  "removedMember",
  "otherDirector",
] as const;
export const STUDENTS = ["student", "otherStudent"] as const;
export const USERS = [...ADULTS, ...STUDENTS] as const;
export const EVERYONE = ["guest", ...USERS] as const;

export type ActorName = (typeof EVERYONE)[number] | "kiosk";

/** A household and an academy whose records a request targets, and an unrelated one of each. */
export async function createScenario(api: TestApi) {
  const otherFamily = await createFamily(api);
  const otherOwner = await createAcademyOwner(api, { name: "다른수학학원" });
  return {
    ...(await createFamily(api)),
    ...(await createAcademyOwner(api)),
    otherParent: otherFamily.parent,
    otherStudent: otherFamily.student,
    otherChild: otherFamily.child,
    otherDirector: otherOwner.director,
    otherAcademy: otherOwner.academy,
    // resolveActor gives these users their memberships.
    manager: await createUser(api, { role: "director" }),
    instructor: await createUser(api, { role: "director" }),
    otherInstructor: await createUser(api, { role: "director" }),
    removedMember: await createUser(api, { role: "director" }),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

interface OperationRequest {
  /** academyId and childId default to the scenario's academy and child. */
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

interface AuthorizationCase {
  /** The request must succeed for these actors and be refused for all others. */
  allowed: readonly ActorName[];
  /** Creates the records that the operation needs and returns a valid request for them. */
  createRequest?: (
    scenario: Scenario,
    api: TestApi,
  ) => OperationRequest | Promise<OperationRequest>;
}

/** The default export of each file in cases/, by operationId. */
export type AuthorizationCases = Record<string, AuthorizationCase>;
