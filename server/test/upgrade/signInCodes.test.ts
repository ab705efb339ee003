import { addMinutes } from "date-fns";
import { expect, it } from "vitest";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { checkMailCode } from "../../src/features/identity/signIn/mailCodes.ts";
import { createKeyedHash } from "../../src/keyedHash.ts";
import { TestClock } from "../TestClock.ts";
import { createReleaseDatabase } from "./releaseDatabase.ts";

it("accepts a sign-in code that version 1.0.0 stored", async () => {
  const { db, databaseUrl } = await createReleaseDatabase("1.0.0");
  const context = { db, clock: new TestClock(), settings: { SECRET_KEY: "key" } };
  await db.query(
    "INSERT INTO public.sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)",
    [
      createKeyedHash(context, "signInEmail", "mom@example.com"),
      createKeyedHash(context, "signInCode", "mom@example.com:012345"),
      addMinutes(context.clock.now(), 5),
    ],
  );

  await migrateDatabase(databaseUrl);

  const guess = { scope: "mom@example.com", code: "012345", allowances: [] };
  expect(await checkMailCode(context, guess)).toBe("matched");
});
