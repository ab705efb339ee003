import { randomUUID } from "node:crypto";
import type { Language, Role } from "../../src/domain/enums.ts";
import { TERMS_VERSION } from "../../src/domain/termsVersion.ts";
import { createSession } from "../../src/features/identity/sessions/service.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";

export interface UserFields {
  id: string;
  role: Role;
  email: string | null;
  displayName: string;
  language: Language;
  termsVersion?: string | null;
  phone?: string;
  sido?: string;
  sigungu?: string;
  dong?: string;
}

/** Creates a signed-in user: a parent, unless `overrides` names another role. */
export async function createUser(context: FactoryContext, overrides: Partial<UserFields> = {}) {
  const id = randomUUID();
  const user: UserFields = {
    id,
    role: "parent",
    email: `${id}@example.com`,
    displayName: "김하늘",
    language: "ko",
    ...overrides,
  };
  await insertRow(context.db, "users", {
    termsVersion: TERMS_VERSION,
    ...user,
    createdAt: context.clock.now(),
  });
  return { ...user, token: await createSession(context, user.id) };
}
