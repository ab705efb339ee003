import { describe, expect, it } from "vitest";
import { closeAccount } from "../../../../../dev/factories/academyOwners.ts";
import { createAssessment, createReportDraft } from "../../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../../dev/factories/roster.ts";
import { buildCompletion, startModelServer } from "../../../../../test/modelServer.ts";
import { setUpTestApi } from "../../../../../test/testApi.ts";
import { languageModelSettingsSchema } from "../../../../integrations/languageModel/chatCompletionClient.ts";
import { editDraft, sendReports } from "../draftService.ts";
import { generateReports } from "../generationService.ts";
import { findReport, listPeriodReports } from "../readQueries.ts";
import { createReportGenerator } from "./reportGenerator.ts";

const api = setUpTestApi();

const MODEL_TEXT = "수학에서 87점으로 좋은 출발을 했어요.";
const createValidReply = () => buildCompletion({ content: MODEL_TEXT });

async function createPendingDraft(createReply, settings = {}) {
  const { url, requests } = await startModelServer(createReply);
  api.reportGenerator = createReportGenerator(
    languageModelSettingsSchema.parse({ REPORT_MODEL_URL: `${url}/v1/`, ...settings }),
  );
  const family = await createRosterFamily(api, { academy: { name: "한걸음학원" } });
  await createAssessment(api, family, {
    title: "민준 보충",
    score: 87,
    comment: "민준이가 잘했어요.",
  });
  const draft = await createReportDraft(api, family);
  return { ...family, draft, requests, key: { ...family.owner, reportId: draft.id } };
}

describe("an accepted reply", () => {
  it.each([
    ["plain content", { content: MODEL_TEXT }],
    ["a <think> block", { content: `<think>99?\nNo.</think>\n${MODEL_TEXT}` }],
    ["only a closing </think> tag", { content: `99? No.</think>${MODEL_TEXT}` }],
    ["reasoning_content", { content: MODEL_TEXT, reasoning_content: "99?" }],
    ["reasoning", { content: MODEL_TEXT, reasoning: "99?" }],
  ])("with %s becomes an AI draft", async (_name, message) => {
    const { key } = await createPendingDraft(() => buildCompletion(message));

    await api.runJobs();

    expect(await findReport(api.db, key)).toMatchObject({
      body: expect.stringContaining(`\n\n${MODEL_TEXT}\n\n`),
      status: "draft",
      isAiDraft: true,
      isModelPending: false,
    });
  });
});

describe("the request", () => {
  it("contains no name", async () => {
    const { requests } = await createPendingDraft(createValidReply);

    await api.runJobs();

    expect(requests[0].body).not.toMatch(/민준|한걸음/);
  });

  it("uses the configured address, model and key", async () => {
    const { requests } = await createPendingDraft(createValidReply, {
      REPORT_MODEL_NAME: "local",
      REPORT_MODEL_API_KEY: "test-key",
    });

    await api.runJobs();

    expect(requests).toMatchObject([
      {
        url: "/v1/chat/completions",
        headers: { authorization: "Bearer test-key" },
        body: expect.stringContaining('"model":"local"'),
      },
    ]);
  });

  it("is not sent for a closed account", async () => {
    const { owner, requests } = await createPendingDraft(createValidReply);
    await closeAccount(api, owner);

    await api.runJobs();

    expect(requests).toEqual([]);
  });

  it("is sent for each draft of a batch", async () => {
    const { academy, owner, rosterEntry } = await createPendingDraft(createValidReply);
    const classmate = await createRosterEntry(api, academy.id);
    await createAssessment(api, { academy, rosterEntry: classmate }, { score: 87 });
    await generateReports(api, owner, {
      period: "2026-12",
      language: "ko",
      rosterEntryIds: [rosterEntry.id, classmate.id],
    });

    await api.runJobs();

    expect(await listPeriodReports(api.db, owner, "2026-12")).toMatchObject([
      { isAiDraft: true },
      { isAiDraft: true },
    ]);
  });
});

describe("the built-in draft", () => {
  const UNCHANGED_DRAFT = { revision: 1, isAiDraft: false, isModelPending: false };

  it.each([
    ["an invented number", buildCompletion({ content: "수학에서 97점을 받았어요." })],
    ["finish_reason length", buildCompletion({ content: MODEL_TEXT }, "length")],
    ["finish_reason abort", buildCompletion({ content: MODEL_TEXT }, "abort")],
    ["finish_reason null", buildCompletion({ content: MODEL_TEXT }, null)],
    ["null content", buildCompletion({ content: null, reasoning: MODEL_TEXT })],
    ["only reasoning", buildCompletion({ content: `<think>${MODEL_TEXT}</think>` })],
    ["an unclosed <think> block", buildCompletion({ content: `<think>${MODEL_TEXT}` })],
    ["a NUL character", buildCompletion({ content: "잘했어요.\0" })],
    ["an overlong text", buildCompletion({ content: "가".repeat(2001) })],
    ["a body that is not JSON", { body: "<html>" }],
    [
      "HTTP 400",
      { status: 400, body: { error: { code: 400, type: "exceed_context_size_error" } } },
    ],
    ["HTTP 401", { status: 401, body: { error: "Unauthorized" } }],
    ["HTTP 404", { status: 404, body: { error: { type: "not_found_error", code: null } } }],
    ["HTTP 503", { status: 503, body: { error: { code: 503, type: "unavailable_error" } } }],
  ])("is kept after %s", async (_name, reply) => {
    const { key } = await createPendingDraft(() => reply);

    await api.runJobs();

    expect(await findReport(api.db, key)).toMatchObject(UNCHANGED_DRAFT);
  });

  it("is kept after a timeout", async () => {
    const { key } = await createPendingDraft(() => new Promise(() => undefined), {
      REPORT_MODEL_TIMEOUT_MS: 50,
    });

    await api.runJobs();

    expect(await findReport(api.db, key)).toMatchObject(UNCHANGED_DRAFT);
  });

  it("is kept when the director sends it during the request", async () => {
    const { key, draft } = await createPendingDraft(async () => {
      await sendReports(api, key, [draft]);
      return createValidReply();
    });

    await api.runJobs();

    expect(await findReport(api.db, key)).toMatchObject({ ...UNCHANGED_DRAFT, status: "sent" });
  });

  it("cannot be sent after the model has replaced it", async () => {
    const { key, draft } = await createPendingDraft(createValidReply);

    await api.runJobs();

    await expect(sendReports(api, key, [draft])).rejects.toMatchObject({
      code: "reportChanged",
    });
  });
});

describe("a director's edit", () => {
  const EDIT = { body: "직접 쓴 리포트", isAiDraft: false };

  it("is kept when it is saved during the request", async () => {
    const { key } = await createPendingDraft(async () => {
      await editDraft(api, key, EDIT);
      return createValidReply();
    });

    await api.runJobs();

    expect(await findReport(api.db, key)).toMatchObject(EDIT);
  });

  it("of the built-in text has no AI label when it replaces the model's text", async () => {
    const { key } = await createPendingDraft(createValidReply);
    await api.runJobs();

    await editDraft(api, key, EDIT);

    expect(await findReport(api.db, key)).toMatchObject({ isAiDraft: false });
  });
});
