import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { assignAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createChild, createFamily } from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant } from "../../../../test/verifications.ts";
import { waitForBlockedProcess } from "../../../../test/waitForBlockedProcess.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { grantOwnership } from "../../academy/verification/decisions.ts";
import { approveVerification } from "../../academy/verification/operatorService.ts";
import {
  findPendingVerificationForUpdate,
  listVerifications,
} from "../../academy/verification/queries.ts";
import { lockChild } from "../../family/children/service.ts";
import { setLinkedStudent } from "../../family/linking/childLinkQueries.ts";
import { issuePairingCode } from "../../family/linking/pairingService.ts";
import { unpairStudent } from "../../family/linking/unpairingService.ts";
import { updateUser } from "./queries.ts";

const api = setUpTestApi();

async function createPendingVerification(academy) {
  const director = await createApplicant(api);
  await director.submitVerification({ academyId: academy.id }).expect(204);
  const [{ id }] = await listVerifications(api.db, "pending");
  return { director, verificationId: id };
}

describe("during a role change", () => {
  it("the user's verification is not approved", async () => {
    const { director, verificationId } = await createPendingVerification(await createAcademy(api));

    const approval = runDuringTransaction(
      api,
      ({ db }) => updateUser(db, director.id, { role: "student" }),
      () => approveVerification(api, verificationId),
    );

    await expect(approval).rejects.toThrow("No pending verification");
  });

  it("the user is not paired as a student", async () => {
    const { parent, child } = await createFamily(api);
    const student = await createUser(api, { role: "student" });
    const { code } = await issuePairingCode(api, child.id, parent.id);

    const response = await runDuringTransaction(
      api,
      ({ db }) => updateUser(db, student.id, { role: "director" }),
      () => api.as(student).post("/me/pairing").send({ code }),
    );

    expect(response.body.code).toBe("forbidden");
  });
});

describe("while a user becomes an owner", () => {
  it("a request for the student role is rejected", async () => {
    const user = await createUser(api, { role: "parent" });
    const academy = await createAcademy(api);

    const response = await runDuringTransaction(
      api,
      async ({ db, clock }) => {
        await updateUser(db, user.id, { role: "director" });
        await assignAcademyOwner({ db, clock }, academy.id, user.id);
      },
      () => api.as(user).patch("/me").send({ role: "student" }),
    );

    expect(response.body.code).toBe("roleInUse");
  });

  it("the deletion of their account withdraws the study room and its address", async () => {
    const studyRoom = await createAcademy(api, { sourceId: null, type: "studyRoom" });
    const { director, verificationId } = await createPendingVerification(studyRoom);

    await runDuringTransaction(
      api,
      async (context) => {
        const verification = await findPendingVerificationForUpdate(context.db, verificationId);
        await grantOwnership(context, "operator", verification, studyRoom.id);
      },
      () => api.as(director).delete("/me").expect(204),
    );

    const { rows } = await api.db.query("SELECT status, address FROM academies");
    expect(rows).toEqual([{ status: "unpublished", address: "" }]);
  });
});

describe("while a child is paired with another student", () => {
  it.each(["/me", "/me/pairing"])(
    "DELETE %s by the previous student keeps the new pairing",
    async (path) => {
      const parent = await createUser(api);
      const previousStudent = await createUser(api, { role: "student" });
      const nextStudent = await createUser(api, { role: "student" });
      const child = await createChild(api, parent.id, { linkedStudentUserId: previousStudent.id });

      await runDuringTransaction(
        api,
        ({ db }) => setLinkedStudent(db, child.id, nextStudent.id),
        () => api.as(previousStudent).delete(path).expect(204),
      );

      const { body: profile } = await api.as(nextStudent).get("/me");
      expect(profile.guardians).toMatchObject([{ id: parent.id }]);
    },
  );
});

it("deletes a student's account without a deadlock while a guardian unpairs them", async () => {
  const parent = await createUser(api);
  const student = await createUser(api, { role: "student", email: null });
  const child = await createChild(api, parent.id, { linkedStudentUserId: student.id });
  let deletion;

  await runWithTransactionContext(api, async (context) => {
    await lockChild(context, child.id);
    deletion = Promise.resolve(api.as(student).delete("/me"));
    await waitForBlockedProcess(api.db);
    await unpairStudent(context, child.id);
  });

  expect((await deletion).status).toBe(204);
});
