import sql from "sql-template-tag";
import { queryRows } from "../../../src/db/query.ts";
import { CODE_FIELDS, getCodeScope } from "../../../src/features/identity/emailChange/service.ts";
import { storeMailCode } from "../../../src/features/identity/signIn/mailCodes.ts";
import { USERS, type AuthorizationCases } from "../scenario.ts";

const USERS_WITH_EMAIL = USERS.filter((name) => name !== "student" && name !== "otherStudent");
const CHANGE = { newEmail: "new@example.com", currentEmailCode: "111111", newEmailCode: "222222" };

export default {
  requestEmailChangeCodes: {
    allowed: USERS_WITH_EMAIL,
    createRequest: () => ({ body: { newEmail: CHANGE.newEmail } }),
  },
  changeEmail: {
    allowed: USERS_WITH_EMAIL,
    async createRequest(_scenario, api) {
      const statement = sql`SELECT email FROM users WHERE email IS NOT NULL`;
      for (const { email } of await queryRows<{ email: string }>(api.db, statement)) {
        for (const field of CODE_FIELDS) {
          await storeMailCode(api, getCodeScope(field, email, CHANGE.newEmail), CHANGE[field]);
        }
      }
      return { body: CHANGE };
    },
  },
} satisfies AuthorizationCases;
