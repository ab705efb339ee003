import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { ReportDetailScreen } from ".";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { invalidateAccountQueries } from "../../cache/queryClient";

async function renderDraft(overrides = {}) {
  const report = Object.assign(testEnvironment.api.messages.report, overrides);
  await renderMemberScreen(ReportDetailScreen, { reportId: report.id });
  return { report, input: await screen.findByLabelText("Report text") };
}

async function regenerateDraft(dialogAnswer: string) {
  await userEvent.press(screen.getByText("Regenerate"));
  await userEvent.press(await screen.findByText("Write in English"));
  // The dialog is mounted again when the sheet below it has closed.
  await waitFor(() =>
    expect(
      screen.queryByText("Write in English", { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  await pressButton(dialogAnswer);
}

describe("ReportDetailScreen", () => {
  it("labels a model's draft as AI", async () => {
    await renderDraft({ isAiDraft: true });

    expect(screen.getByText("AI")).toBeOnTheScreen();
  });

  it("does not label a built-in draft as AI", async () => {
    await renderDraft();

    expect(screen.queryByText(/AI/)).not.toBeOnTheScreen();
  });

  it("keeps unsaved text when the director declines to overwrite it", async () => {
    const { input } = await renderDraft();
    fireEvent.changeText(input, "My text");

    await regenerateDraft("Keep edits");

    expect(input).toHaveDisplayValue("My text");
  });

  it("replaces a saved edit when the director agrees to overwrite it", async () => {
    await renderDraft({ body: "My text", isEdited: true });

    await regenerateDraft("Overwrite");

    expect(await screen.findByDisplayValue("Generated text")).toBeOnTheScreen();
  });

  it("keeps unsaved text when the model's text arrives", async () => {
    const { report, input } = await renderDraft({ isModelPending: true });
    fireEvent.changeText(input, "My text");

    Object.assign(report, { body: "Model text", isAiDraft: true, isModelPending: false });
    await act(invalidateAccountQueries);

    await waitFor(() => expect(screen.queryByText("Rewriting")).not.toBeOnTheScreen());
    expect(input).toHaveDisplayValue("My text");
  });

  it.each([
    ["Cancel", "Their text"],
    ["Overwrite", "My text"],
  ])(
    "answers another member's saved text with %s, which stores %s",
    async (answer, expectedBody) => {
      const { report, input } = await renderDraft();
      fireEvent.changeText(input, "My text");
      Object.assign(report, { body: "Their text", isEdited: true });

      await pressButton("Save draft");
      await screen.findByText("This draft changed while you were editing");
      await pressButton(answer);

      await waitFor(() => expect(screen.queryByText("Overwrite")).not.toBeOnTheScreen());
      await waitFor(() => expect(report.body).toBe(expectedBody));
    },
  );

  it("saves a second edit without a question", async () => {
    const { report, input } = await renderDraft();
    fireEvent.changeText(input, "First text");
    await pressButton("Save draft");
    await screen.findByText("Saved.");

    fireEvent.changeText(input, "Second text");
    await pressButton("Save draft");

    await waitFor(() => expect(report.body).toBe("Second text"));
  });

  it("disables Send for a draft that was written for an earlier family", async () => {
    await renderDraft({ isEdited: true, hasFamilyChanged: true });

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("disables Send for an outdated draft", async () => {
    await renderDraft({ isOutdated: true });

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("keeps an edited text when an outdated draft is refreshed", async () => {
    await renderDraft({ body: "My text", isEdited: true, isOutdated: true });

    await pressButton("Refresh");

    await screen.findByText("Your edits are kept");
    expect(testEnvironment.api.messages.report).toMatchObject({
      body: "My text",
      isOutdated: false,
    });
  });

  it("sends the correction draft of an outdated sent report", async () => {
    const { report } = testEnvironment.api.messages;
    const correctionDraft = { body: "Current text", figures: report.figures };
    Object.assign(report, { status: "sent", isOutdated: true, correctionDraft });
    await renderMemberScreen(ReportDetailScreen, { reportId: report.id });

    await pressButton("Correct this report");
    await userEvent.press(screen.getByText("Send correction"));
    await userEvent.press(await screen.findByText("Send now"));

    await screen.findByText("Correction sent.");
    expect(report.body).toBe("Current text");
  });

  it("disables Send for a student without a linked family", async () => {
    await renderDraft({ isLinked: false });

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });
});
