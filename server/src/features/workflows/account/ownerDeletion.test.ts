import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { assignAcademyOwner, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { waitForBlockedProcess } from "../../../../test/waitForBlockedProcess.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { lockOpenAccount } from "../../academy/accounts/service.ts";
import { saveProfile } from "../../academy/listing/service.ts";
import { lockMemberAccounts } from "./deletionQueries.ts";
import { deleteAccount } from "./service.ts";

const api = setUpTestApi();

it.each([0, 1])(
  "deletes an owner without a deadlock during an edit of listing %i",
  async (index) => {
    const { director, owner } = await createAcademyOwner(api);
    const secondOwner = await assignAcademyOwner(api, (await createAcademy(api)).id, director.id);
    const member = [owner, secondOwner][index];
    let deletion;

    await runWithTransactionContext(api, async (context) => {
      await lockOpenAccount(context.db, member.accountId);
      deletion = Promise.resolve(api.as(director).delete("/me"));
      await waitForBlockedProcess(api.db);
      await saveProfile(context, member, { capacity: 30 });
    });

    expect((await deletion).status).toBe(204);
  },
);

it("rejects a queued listing edit without a deadlock during its owner's deletion", async () => {
  const { director, academy } = await createAcademyOwner(api);
  let edit;

  await runWithTransactionContext(api, async (context) => {
    await lockMemberAccounts(context.db, director.id);
    const request = api.as(director).patch(`/academies/${academy.id}`);
    edit = Promise.resolve(request.set("Idempotency-Key", randomUUID()).send({ capacity: 30 }));
    await waitForBlockedProcess(api.db);
    await deleteAccount(context, director.id, { posts: "anonymize" });
  });

  expect((await edit).status).toBe(403);
});
