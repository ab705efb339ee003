import { expect, it, vi } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { assignAcademyOwner, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createListingReport } from "../../../../dev/factories/listingReports.ts";
import { createReview } from "../../../../dev/factories/posts.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { createDirectoryRows, setUpImporter } from "../../../../test/importer/fixtures.ts";
import { createNeisRows, setUpNeisServer } from "../../../../test/importer/neisServer.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant } from "../../../../test/verifications.ts";
import { syncDirectoryJob } from "../../../importer/directory/syncDirectoryJob.ts";
import { requestListingChanges } from "../../academy/listingChanges/service.ts";
import { dismissPostReports, hidePost } from "../../community/moderation/operatorService.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { recordFailedPush } from "../../notifications/failedPushQueries.ts";
import { mailOperatorJob } from "./mailOperatorJob.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);
const neis = setUpNeisServer();

/** Runs the job after `delay`, and returns the text of every mail so far. */
async function listMailTexts(delay = {}) {
  api.clock.advanceTime(delay);
  await mailOperatorJob.execute({}, api);
  return api.mailer.sentMails
    .filter(({ to }) => to === "support@example.com")
    .map(({ text }) => text);
}

async function addListingReport() {
  return createListingReport(api, (await createAcademy(api)).id, { details: "010-0000-0001" });
}

async function addClaim() {
  const { id: academyId } = await createAcademy(api);
  await (await createApplicant(api)).submitVerification({ academyId });
}

async function addNameRequest() {
  await requestListingChanges(api, (await createAcademyOwner(api)).owner, { name: "새이름학원" });
}

async function reportPost(postId) {
  await api
    .as(await createUser(api))
    .put(`/posts/${postId}/report`)
    .send({ reason: "abuse" });
}

async function addPostReport() {
  const review = await createReview(api, (await createAcademy(api)).id);
  await reportPost(review.id);
  return review.id;
}

async function addDuePost() {
  const review = await createReview(api, (await createAcademy(api)).id);
  await hidePost(api, review.id, "명예훼손", { isRightsComplaint: true });
  api.clock.advanceTime({ days: 23 });
}

async function addFailedPush() {
  const text = { ko: "답글", en: "Reply" };
  const recipients = [(await createUser(api)).id];
  await enqueueNotification(api, { kind: "reply", recipients, title: text, body: text });
  const { rows } = await api.db.query("SELECT id FROM notifications");
  await recordFailedPush(
    api.db,
    { notificationId: rows[0].id, reason: "timeout" },
    api.clock.now(),
  );
}

async function addOmittedAccount() {
  const rows = createDirectoryRows(11);
  await importer.importDirectory(rows, { sourceDate: "2026-12-01" });
  await assignAcademyOwner(api, (await importer.listAcademies())[0].id, (await createUser(api)).id);
  await importer.importDirectory(rows.slice(1), { isComplete: true });
}

function runDirectorySync(apiKey) {
  const settings = { ...api.settings, NEIS_API_URL: neis.options.apiUrl, NEIS_API_KEY: apiKey };
  return syncDirectoryJob.execute({}, { ...api, settings });
}

it("sends nothing when nothing waits", async () => {
  expect(await listMailTexts()).toEqual([]);
});

it.each([
  ["a claim", "list-claims", addClaim],
  ["a name request", "list-claims", addNameRequest],
  ["a reported post", "list-posts\n", addPostReport],
  ["a due rights complaint", "list-posts --status due", addDuePost],
  ["a listing report", "list-listing-reports", addListingReport],
  ["a stopped refresh", "sync-directory", () => runDirectorySync("wrong")],
  ["an omitted account", "list-omitted-listings", addOmittedAccount],
  ["a failed push", "list-failed-pushes", addFailedPush],
  ["missing holidays", "holidays of 2091", () => api.clock.setTime("2090-11-02T00:00:00Z")],
])("for %s, sends a mail with %j", async (_name, expectedText, addItem) => {
  await addItem();

  expect(await listMailTexts()).toEqual([expect.stringContaining(expectedText)]);
});

it("sends no name, address or text of a user", async () => {
  await addClaim();
  await addPostReport();
  await addListingReport();

  const [text] = await listMailTexts();

  expect(text).not.toMatch(/[가-힣]|@|\d{3}/);
});

it("sends nothing after a later refresh has succeeded", async () => {
  neis.rows = createNeisRows(1);
  await runDirectorySync("wrong");

  await runDirectorySync(neis.options.apiKey);

  expect(await listMailTexts()).toEqual([]);
});

it("sends one mail from concurrent runs", async () => {
  await addListingReport();

  await Promise.all([listMailTexts(), listMailTexts(), listMailTexts()]);

  expect(api.mailer.sentMails).toHaveLength(1);
});

it.each([
  [59, 1],
  [60, 2],
])(
  "%i minutes after a mail, a new item brings the mail count to %i",
  async (minutes, expectedCount) => {
    await addListingReport();
    await listMailTexts();

    await addListingReport();

    expect(await listMailTexts({ minutes })).toHaveLength(expectedCount);
  },
);

it.each([
  [23, 1],
  [24, 2],
])(
  "%i hours after a mail, an unsettled item brings the mail count to %i",
  async (hours, expectedCount) => {
    await addListingReport();
    await listMailTexts();

    expect(await listMailTexts({ hours })).toHaveLength(expectedCount);
  },
);

it("sends a mail for a post that is reported again after a dismissal", async () => {
  const postId = await addPostReport();
  await listMailTexts();
  await dismissPostReports(api, postId);
  api.clock.advanceTime({ hours: 2 });

  await reportPost(postId);

  expect(await listMailTexts()).toHaveLength(2);
});

it("sends no reminder of an omitted account", async () => {
  await addOmittedAccount();
  await listMailTexts();

  expect(await listMailTexts({ days: 2 })).toHaveLength(1);
});

it.each([
  [13, 0],
  [14, 1],
])(
  "after %i days, a report that the owner has not settled causes %i mails",
  async (days, expectedCount) => {
    await createListingReport(api, (await createAcademyOwner(api)).academy.id);

    expect(await listMailTexts({ days })).toHaveLength(expectedCount);
  },
);

it("sends a rejected mail at the next run", async () => {
  await addListingReport();
  vi.spyOn(api.mailer, "send").mockRejectedValueOnce(new Error("refused"));
  await listMailTexts();

  expect(await listMailTexts({ minutes: 1 })).toHaveLength(1);
});
